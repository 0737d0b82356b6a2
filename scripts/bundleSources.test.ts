import path from 'node:path';
import {assertReleaseSources} from './bundleSources';

describe('assertReleaseSources', () => {
  it.each([
    ['ios', 'dev/seed/logins.ts'],
    ['android', 'dev/seed/logins.ts'],
    ['android', 'node_modules/react-native-maps/src/index.ts'],
  ] as const)('refuses a %s bundle that contains %s', (platform, source) => {
    expect(() =>
      assertReleaseSources(platform, [path.resolve(source)]),
    ).toThrow(source);
  });

  it.each([
    ['ios', 'node_modules/react-native-maps/src/index.ts'],
    ['android', 'node_modules/library/dev/warnings.js'],
    ['android', 'devices.ts'],
  ] as const)('accepts a %s bundle that contains %s', (platform, source) => {
    expect(() =>
      assertReleaseSources(platform, [path.resolve(source)]),
    ).not.toThrow();
  });
});
