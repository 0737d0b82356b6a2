import {gatheringSchema} from '../../src/models/gathering';
import {letterSchema} from '../../src/models/letter';
import {listFieldProblems} from './fieldProblems';

const gathering = {
  id: 'dinner',
  title: 'Dinner',
  startsAt: 1000,
  endsAt: 2000,
  capacity: 12,
};

describe('listFieldProblems', () => {
  it.each([
    [{}, []],
    [
      {title: undefined, endsAt: undefined},
      ['title is missing', 'endsAt is missing'],
    ],
    [{startsAt: '19:30'}, ['startsAt is "19:30": expected a timestamp']],
    [
      {status: 'off'},
      ['status is "off": expected one of "scheduled"|"cancelled"'],
    ],
    [{agenda: [{startsAt: 1000, endsAt: 2000}]}, ['agenda.0.title is missing']],
    [{endsAt: 0}, ['endsAt must not be before startsAt']],
  ])('describes a gathering with %j', (fields, expected) => {
    expect(
      listFieldProblems(gatheringSchema, {...gathering, ...fields}),
    ).toEqual(expected);
  });

  it('names the format of a date', () => {
    const letter = {
      id: 'a',
      title: 'Winter',
      body: 'Text',
      issuedOn: '01/02/2027',
    };

    expect(listFieldProblems(letterSchema, letter)).toEqual([
      'issuedOn is "01/02/2027": expected a date as YYYY-MM-DD',
    ]);
  });
});
