import {buildInventoryItem} from '../../../dev/testing/humidorBuilders';
import {buildProfileIndex} from './cigarProfile';
import {suggestCigars} from './suggestions';

// Perlas take 30 minutes, Robustos 55 and Prominentes 115.
const PROFILE_INDEX = buildProfileIndex(
  [
    ['light55', 'Robustos', 'light'],
    ['medium55', 'Robustos', 'medium'],
    ['full55', 'Robustos', 'full'],
    ['medium30', 'Perlas', 'medium'],
    ['medium115', 'Prominentes', 'medium'],
  ].map(([id, vitola, strength]) => ({
    id,
    brand: 'Bolívar',
    name: id,
    vitola,
    strength,
  })),
);

function buildLinkedItem(id, overrides = {}) {
  return buildInventoryItem({id, registerCigarId: id, ...overrides});
}

function listSuggestions(inventory, criteria = {}) {
  return suggestCigars(
    inventory,
    PROFILE_INDEX,
    {timeOfDay: 'evening', plannedMinutes: 60, strength: 'medium', ...criteria},
    '2027-01-09',
  );
}

function listSuggestedIds(inventory, criteria = {}) {
  return listSuggestions(inventory, criteria).map(({item}) => item.box.id);
}

describe('suggestCigars', () => {
  it('excludes a box without stock', () => {
    expect(listSuggestions([buildLinkedItem('full55', {stock: 0})])).toEqual(
      [],
    );
  });

  it('returns at most three cigars', () => {
    const inventory = ['light55', 'medium55', 'full55', 'medium30'].map(id =>
      buildLinkedItem(id),
    );

    expect(listSuggestions(inventory)).toHaveLength(3);
  });

  it('suggests a cigar once, from the box that has been ready longest', () => {
    const inventory = [
      buildLinkedItem('full55', {id: 'newer', readyOn: '2026-01-01'}),
      buildLinkedItem('full55', {id: 'older', readyOn: '2020-01-01'}),
    ];

    expect(listSuggestedIds(inventory)).toEqual(['older']);
  });

  it('ranks a ready box above a closer match that is not ready', () => {
    const inventory = [
      buildLinkedItem('medium55', {readyOn: '2027-01-10'}),
      buildLinkedItem('medium115'),
    ];

    expect(listSuggestedIds(inventory)).toEqual(['medium115', 'medium55']);
  });

  it('ranks by closeness of smoking time', () => {
    const inventory = ['medium30', 'medium55', 'medium115'].map(id =>
      buildLinkedItem(id),
    );

    expect(listSuggestedIds(inventory, {plannedMinutes: 105})).toEqual([
      'medium115',
      'medium55',
      'medium30',
    ]);
  });

  it('ranks by closeness of strength', () => {
    const inventory = ['full55', 'medium55', 'light55'].map(id =>
      buildLinkedItem(id),
    );

    expect(listSuggestedIds(inventory, {strength: 'light'})).toEqual([
      'light55',
      'medium55',
      'full55',
    ]);
  });

  it.each([
    ['morning', 'light55'],
    ['afternoon', 'light55'],
    ['evening', 'full55'],
  ])('breaks a tie in the %s with %s', (timeOfDay, expectedId) => {
    const inventory = [buildLinkedItem('full55'), buildLinkedItem('light55')];

    expect(listSuggestedIds(inventory, {timeOfDay})[0]).toBe(expectedId);
  });

  it.each([
    ['a register name', {line: 'bolivar', cigarName: 'Medium30'}, 30],
    ['a vitola name', {line: '', cigarName: 'House Churchill'}, 100],
    ['an unknown name', {line: '', cigarName: 'House Blend'}, 60],
  ])('times an unlinked box with %s', (_description, box, smokingMinutes) => {
    expect(listSuggestions([buildInventoryItem(box)])).toMatchObject([
      {smokingMinutes},
    ]);
  });

  it('treats one name in two lines as two cigars', () => {
    const inventory = [
      buildInventoryItem({line: 'Montecristo', cigarName: 'No. 2'}),
      buildInventoryItem({line: 'H. Upmann', cigarName: 'No. 2'}),
    ];

    expect(listSuggestions(inventory)).toHaveLength(2);
  });
});
