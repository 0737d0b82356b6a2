import {buildFullTasting} from '../../../dev/testing/diaryBuilders';
import diaryText from '../../../translations/en/diary.json';
import {searchTastings} from './diaryRows';
import {FLAVOUR_TAGS} from './flavours';

describe('searchTastings', () => {
  it.each([
    ['bolivar', {cigarName: 'Bolívar Royal Coronas'}],
    ['piramide', {vitola: 'Pirámides'}],
    ['prado salon', {place: 'Salón del Prado'}],
    ['rain', {line: 'Leather and rain.'}],
    ['creme', {thirds: ['', '', 'Crème brûlée.']}],
    ['walnut', {flavours: ['walnut']}],
    ['OLOROSO', {drink: 'Oloroso sherry'}],
  ])('finds "%s" in %j', (query, fields) => {
    const tasting = buildFullTasting(fields);

    expect(searchTastings([buildFullTasting(), tasting], query)).toEqual([
      tasting,
    ]);
  });

  it('finds every flavour by its label', () => {
    const unmatchedTags = FLAVOUR_TAGS.filter(tag => {
      const tasting = buildFullTasting({
        line: '',
        thirds: null,
        flavours: [tag],
      });
      return (
        searchTastings([tasting], diaryText.flavours.tags[tag]).length === 0
      );
    });

    expect(unmatchedTags).toEqual([]);
  });
});
