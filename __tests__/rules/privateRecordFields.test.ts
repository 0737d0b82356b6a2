import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {serverTimestamp, setDoc} from 'firebase/firestore';
import formatVersion1 from '../../dev/testing/formatVersion1/server.json';
import {parseRecordVersion} from '../../src/models/privateRecord';
import {buildRecordDocument, setupRulesContext} from './rulesContext';

const {getReference} = setupRulesContext();
const SCORES = {draw: 1, burn: 10, construction: 5, flavour: 5};

describe('the rules and the schemas', () => {
  it.each([
    [
      'tastings',
      'a line of 139 letters and an emoji',
      {line: `${'a'.repeat(139)}🔥`},
    ],
    ['tastings', 'a name of 120 emoji', {cigarName: '🔥'.repeat(120)}],
    [
      'tastings',
      'thirds of 2,000 code points',
      {thirds: ['🔥'.repeat(2000), `${'a\n'.repeat(999)}a🔥`, '']},
    ],
    [
      'tastings',
      'every optional field',
      {
        kind: 'full',
        registerCigarId: 'cigar',
        vitola: 'Robustos',
        scores: SCORES,
        thirds: ['a', 'b', 'c'],
        flavours: ['cedar', 'blackPepper'],
        drink: 'Rum',
        durationMin: 600,
        boxId: 'box',
      },
    ],
    ['boxes', 'quantity 500', {quantity: 500}],
    [
      'boxes',
      'a decoded code and a decimal price',
      {decoded: {factory: 'Partagás', month: 12, year: 1997}, price: 412.5},
    ],
    [
      'ledger',
      'a linked entry with a note',
      {direction: 'out', count: 1, tastingId: 'tasting', note: 'Gift'},
    ],
    ['readings', 'the lower bounds', {tempC: 0, rh: 0}],
    ['readings', 'the upper bounds', {tempC: 40, rh: 100}],
  ])('accept %s with %s', async (collectionName, _description, overrides) => {
    const {path, fields} = buildRecordDocument(collectionName);

    expect(
      parseRecordVersion(collectionName, {...fields, ...overrides}),
    ).toMatchObject(overrides);
    await assertSucceeds(
      setDoc(getReference('owner', path), {...fields, ...overrides}),
    );
  });

  it.each([
    ['tastings', 'kind', 'other'],
    ['tastings', 'cigarName', ''],
    ['tastings', 'cigarName', 'a'.repeat(121)],
    ['tastings', 'place', 7],
    ['tastings', 'rating', 0],
    ['tastings', 'rating', 6],
    ['tastings', 'rating', 4.5],
    ['tastings', 'line', 'a'.repeat(141)],
    ['tastings', 'takenAt', 'today'],
    ['tastings', 'scores', {...SCORES, burn: 11}],
    ['tastings', 'scores', {draw: 5}],
    ['tastings', 'thirds', ['a', 'b']],
    ['tastings', 'thirds', ['', '', 'a'.repeat(2001)]],
    ['tastings', 'flavours', ['a'.repeat(33)]],
    ['tastings', 'flavours', Array(65).fill('cedar')],
    ['tastings', 'durationMin', 601],
    ['tastings', 'registerCigarId', ''],
    ['tastings', 'vitola', 'a'.repeat(121)],
    ['tastings', 'drink', 'a'.repeat(121)],
    ['tastings', 'boxId', 7],
    ['tastings', 'updatedAt', 'today'],
    ['boxes', 'line', 'a'.repeat(121)],
    ['boxes', 'cigarName', ''],
    ['boxes', 'registerCigarId', ''],
    ['boxes', 'boxCode', 'a'.repeat(121)],
    ['boxes', 'purchasedOn', '01/03/2027'],
    ['boxes', 'location', 'a'.repeat(121)],
    ['boxes', 'quantity', 0],
    ['boxes', 'quantity', 501],
    ['boxes', 'price', -1],
    ['boxes', 'readyOn', '2027-13-01'],
    ['boxes', 'decoded', {factory: null, month: 13, year: null}],
    ['ledger', 'direction', 'other'],
    ['ledger', 'count', 0],
    ['ledger', 'boxId', null],
    ['ledger', 'at', 'today'],
    ['ledger', 'tastingId', ''],
    ['ledger', 'note', 'a'.repeat(121)],
    ['readings', 'at', 'today'],
    ['readings', 'tempC', 40.1],
    ['readings', 'tempC', -0.1],
    ['readings', 'rh', 100.1],
    ['marks', 'tried', 'yes'],
    ['progress', 'completedAt', null],
  ])(
    'refuse %s with an invalid %s (case %#)',
    async (collectionName, field, value) => {
      const {path, fields} = buildRecordDocument(collectionName);

      expect(() =>
        parseRecordVersion(collectionName, {...fields, [field]: value}),
      ).toThrow(field);
      await assertFails(
        setDoc(getReference('owner', path), {...fields, [field]: value}),
      );
    },
  );
});

describe('an upload in format version 1', () => {
  it.each(Object.entries(formatVersion1.privateRecords))(
    'is allowed for %s',
    async (path, fields) => {
      await assertSucceeds(
        setDoc(getReference('owner', path), {
          ...fields,
          syncedAt: serverTimestamp(),
        }),
      );
    },
  );
});
