import {buildBox, buildTasting} from '../../dev/testing/builders';
import {calculateUpdatedAt, shouldAcceptRemoteVersion} from './recordVersions';

describe('calculateUpdatedAt', () => {
  it('uses the clock when it is ahead of the previous version', () => {
    expect(calculateUpdatedAt(500, buildTasting({updatedAt: 100}))).toBe(500);
  });

  it('increases when the clock has moved backwards', () => {
    expect(calculateUpdatedAt(50, buildTasting({updatedAt: 100}))).toBe(101);
  });
});

describe('shouldAcceptRemoteVersion', () => {
  it.each([
    [99, false],
    [100, true],
    [101, true],
  ])(
    'for local updatedAt 100 and remote updatedAt %i returns %s',
    (updatedAt, expected) => {
      expect(
        shouldAcceptRemoteVersion(
          'tastings',
          buildTasting({updatedAt: 100}),
          buildTasting({updatedAt}),
        ),
      ).toBe(expected);
    },
  );

  it('accepts the tombstone of a box over a later local edit', () => {
    expect(
      shouldAcceptRemoteVersion('boxes', buildBox({updatedAt: 200}), {
        id: 'box',
        updatedAt: 100,
        deletedAt: 100,
      }),
    ).toBe(true);
  });

  it('keeps the local tombstone of a box over a later remote edit', () => {
    expect(
      shouldAcceptRemoteVersion(
        'boxes',
        {id: 'box', updatedAt: 100, deletedAt: 100},
        buildBox({updatedAt: 200}),
      ),
    ).toBe(false);
  });
});
