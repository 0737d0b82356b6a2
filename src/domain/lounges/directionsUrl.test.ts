import {buildLounge} from '../../../dev/testing/clubBuilders';
import {buildDirectionsUrl} from './directionsUrl';

describe('buildDirectionsUrl', () => {
  it.each([
    [
      'ios',
      'https://maps.apple.com/?daddr=40.415400,-3.694600&q=Sal%C3%B3n%20%26%20C%C3%A8dre%20%28%231%29',
    ],
    [
      'android',
      'geo:40.415400,-3.694600?q=40.415400,-3.694600(Sal%C3%B3n%20%26%20C%C3%A8dre%20%28%231%29)',
    ],
  ])('encodes the name on %s', (platform, expectedUrl) => {
    const lounge = buildLounge({
      name: 'Salón & Cèdre (#1)',
      lat: 40.4154,
      lng: -3.6946,
    });

    expect(buildDirectionsUrl(lounge, platform)).toBe(expectedUrl);
  });

  it('writes a longitude near zero without an exponent', () => {
    expect(buildDirectionsUrl(buildLounge({lng: 1e-7}), 'ios')).toContain(
      'daddr=51.507400,0.000000&',
    );
  });
});
