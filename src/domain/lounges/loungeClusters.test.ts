import {buildLounge} from '../../../dev/testing/clubBuilders';
import {clusterLounges, listCities, sortLounges} from './loungeClusters';

const lounges = [
  buildLounge({id: 'london1'}),
  buildLounge({id: 'london2'}),
  buildLounge({id: 'paris', lat: 48.87, lng: 2.33}),
];

describe('clusterLounges', () => {
  it.each([
    [4, ['london1/london2/paris']],
    [4.5, ['london1/london2', 'paris']],
  ])('groups the pins that overlap at zoom %d', (zoom, expectedIds) => {
    expect(clusterLounges(lounges, zoom).map(({id}) => id)).toEqual(
      expectedIds,
    );
  });

  it('lists every lounge of a large cluster', () => {
    const [cluster] = clusterLounges(
      Array.from({length: 25}, () => buildLounge()),
      5,
    );

    expect(cluster.lounges).toHaveLength(25);
  });
});

describe('listCities', () => {
  it('starts with the city that has the most lounges', () => {
    const cities = listCities(
      ['Geneva', '', 'Madrid', 'Madrid'].map(city => buildLounge({city})),
    );

    expect(cities).toEqual(['Madrid', 'Geneva']);
  });
});

describe('sortLounges', () => {
  it('sorts cities without regard to accents, and puts a missing city last', () => {
    const sortedLounges = sortLounges(
      ['', 'Zürich', 'Évora'].map(city => buildLounge({city})),
    );

    expect(sortedLounges.map(({city}) => city)).toEqual([
      'Évora',
      'Zürich',
      '',
    ]);
  });
});
