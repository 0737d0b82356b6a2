import {buildTasting} from '../../../dev/testing/builders';
import {buildFullTasting} from '../../../dev/testing/diaryBuilders';
import {
  buildTastingContent,
  convertToFormValues,
} from '../../domain/diary/tastingFormValues';
import {tastingFormSchema} from './tastingForm';

const validValues = convertToFormValues(buildFullTasting());
const SCORES_MESSAGE = 'Give all four a score from 1 to 10, or clear them.';
const DURATION_MESSAGE = 'Enter a whole number from 1 to 600.';

describe('tastingFormSchema', () => {
  it.each([buildTasting(), buildFullTasting({boxId: 'box'})])(
    'leaves an unedited $kind tasting unchanged',
    tasting => {
      const fields = tastingFormSchema.parse(convertToFormValues(tasting));

      expect({
        ...buildTastingContent({...fields, id: tasting.id}),
        updatedAt: tasting.updatedAt,
      }).toEqual(tasting);
    },
  );

  it.each([
    [
      'a score of 11',
      {scores: {...validValues.scores, draw: 11}},
      'scores',
      SCORES_MESSAGE,
    ],
    [
      'a missing score',
      {scores: {...validValues.scores, burn: 0}},
      'scores',
      SCORES_MESSAGE,
    ],
    [
      'a future date',
      {takenAt: Date.UTC(2999, 0)},
      'takenAt',
      'A tasting cannot be in the future.',
    ],
    [
      'long notes',
      {thirds: ['', 'a'.repeat(2001), '']},
      'thirds.1',
      'Keep it to 2,000 characters: remove 1.',
    ],
    [
      'a long drink',
      {drink: 'a'.repeat(122)},
      'drink',
      'Keep it to 120 characters: remove 2.',
    ],
    ['a duration of 0', {durationMin: '0'}, 'durationMin', DURATION_MESSAGE],
    [
      'a fractional duration',
      {durationMin: '1,5'},
      'durationMin',
      DURATION_MESSAGE,
    ],
  ])(
    'reports %s at its field',
    (_description, changes, expectedPath, expectedMessage) => {
      const {error} = tastingFormSchema.safeParse({...validValues, ...changes});

      expect(
        error.issues.map(({path, message}) => [path.join('.'), message]),
      ).toEqual([[expectedPath, expectedMessage]]);
    },
  );

  it('stores blank optional text as null', () => {
    const fields = tastingFormSchema.parse({
      ...validValues,
      vitola: ' ',
      drink: '',
      thirds: ['', ' \n', ''],
    });

    expect(fields).toMatchObject({vitola: null, drink: null, thirds: null});
  });
});
