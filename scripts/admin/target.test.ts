import {describeTarget} from './target';

const AUTH_EMULATOR = {FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099'};
const FIRESTORE_EMULATOR = {FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080'};

describe('describeTarget', () => {
  it.each([
    [{}, 'Project: my-club (live)'],
    [{...AUTH_EMULATOR, ...FIRESTORE_EMULATOR}, 'Project: my-club (emulators)'],
  ])('describes environment %j as "%s"', (environment, expected) => {
    expect(describeTarget('my-club', environment)).toBe(expected);
  });

  it('refuses live Auth with emulated Firestore', () => {
    expect(() => describeTarget('my-club', FIRESTORE_EMULATOR)).toThrow(
      'FIREBASE_AUTH_EMULATOR_HOST must be set',
    );
  });

  it('refuses a demo project without the emulators', () => {
    expect(() => describeTarget('demo-anilla', {})).toThrow(
      'FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST must be set',
    );
  });
});
