import {buildLoginEmail} from './username';

describe('buildLoginEmail', () => {
  it.each([
    [' First.Last ', 'first.last@club.example'],
    ['José Núñez', 'jose.nunez@club.example'],
    ['first. last', 'first.last@club.example'],
    ['First.Last@club.example', 'first.last@club.example'],
  ])('maps "%s" to %s', (username, expectedEmail) => {
    expect(buildLoginEmail(username, 'club.example')).toBe(expectedEmail);
  });
});
