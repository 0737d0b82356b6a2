import {gatheringSchema} from './gathering';

const requiredFields = {
  id: 'winterTable',
  title: 'The Winter Table',
  startsAt: {seconds: 100, nanoseconds: 0},
  endsAt: {seconds: 200, nanoseconds: 0},
  capacity: 24,
};
const agenda = [
  {id: 'dinner', title: 'Dinner', startsAt: 2, endsAt: 3},
  {id: 'dinner', title: 'Cigars', startsAt: 3, endsAt: 4},
  {title: 'Reception', startsAt: 1, endsAt: 2},
];

describe('gatheringSchema', () => {
  it('gives missing optional fields their defaults', () => {
    expect(gatheringSchema.parse(requiredFields)).toMatchObject({
      venue: '',
      dressCode: '',
      agenda: [],
      status: 'scheduled',
    });
  });

  it('accepts status and capacity as staff type them', () => {
    const fields = {...requiredFields, status: ' Cancelled', capacity: '12'};

    expect(gatheringSchema.parse(fields)).toMatchObject({
      status: 'cancelled',
      capacity: 12,
    });
  });

  it('sorts the agenda and makes its ids unique', () => {
    const gathering = gatheringSchema.parse({...requiredFields, agenda});

    expect(gathering.agenda.map(item => item.id)).toEqual([
      '#2',
      'dinner',
      'dinner#1',
    ]);
  });

  it('leaves its own output unchanged', () => {
    const gathering = gatheringSchema.parse({...requiredFields, agenda});

    expect(gatheringSchema.parse(gathering)).toEqual(gathering);
  });

  it('rejects endsAt before startsAt', () => {
    expect(
      gatheringSchema.safeParse({...requiredFields, endsAt: 1}).success,
    ).toBe(false);
  });
});
