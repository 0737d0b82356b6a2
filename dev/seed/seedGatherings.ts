import {addDays, addMinutes, set, subMonths} from 'date-fns';
import {range} from 'es-toolkit/math';
import type {AttendeeState} from '../../src/models/attendance';
import {toCalendarDate} from '../../src/models/fields';
import type {Gathering} from '../../src/models/gathering';
import {writeServerDocuments} from '../backend/serverData';
import {writeServerGathering} from '../backend/serverGatherings';
import {buildMember} from '../testing/builders';
import {
  buildAgenda,
  buildAttendees,
  buildGathering,
} from '../testing/gatheringBuilders';
import {SEED_LOGINS} from './logins';

const OFFER_MINUTES_LEFT = 21 * 60 + 40;

/** Members without a login. */
const MEMBER_NAMES_BY_SEAT_NUMBER = {
  3: 'Amara Osei',
  4: 'Henrik Lindqvist',
  5: 'Sofía Belmonte',
  6: 'Rupert Ashcombe',
  7: 'Mei-Lin Chau',
  8: 'Joaquín Ferrer',
  9: 'Beatrice Whitlock',
  10: 'Omar Haddad',
  11: 'Camille Rousseau',
  12: 'Anton Weiss',
  15: 'Priya Raman',
  17: 'Lorenzo Bassi',
  18: 'Nora Fitzgerald',
  19: 'Kenji Morita',
  21: 'Isabel Quiroga',
  22: 'Callum Drummond',
  24: 'Yasmin Farouk',
  26: 'Stefan Novák',
  27: 'Margaux Delacroix',
  29: 'Daniel Achterberg',
};

interface SeedGathering extends Partial<Gathering> {
  /** Days from the next 19:30. */
  dayOffset: number;
  minutesByAgendaTitle: Record<string, number>;
  statesByMemberId: Record<string, AttendeeState>;
}

function buildAttendeeStates(
  state: AttendeeState,
  startIndex: number,
  endIndex: number,
): Record<string, AttendeeState> {
  return Object.fromEntries(
    range(startIndex, endIndex).map(index => [`guest${index}`, state]),
  );
}

const collectorId = SEED_LOGINS.collector.memberId;

const SEED_GATHERINGS: SeedGathering[] = [
  {
    id: 'winterTable',
    title: 'The Winter Table',
    dayOffset: 0,
    capacity: 24,
    minutesByAgendaTitle: {
      Reception: 45,
      Dinner: 75,
      'Lusitanias, with rum': 90,
    },
    statesByMemberId: {
      ...buildAttendeeStates('going', 0, 8),
      [collectorId]: 'going',
      ...buildAttendeeStates('checked_in', 8, 20),
    },
  },
  {
    id: 'vintagePartagas',
    title: 'Vintage Partagás Night',
    dayOffset: 19,
    capacity: 12,
    venue: 'The Cedar Room',
    dressCode: 'Lounge suit',
    minutesByAgendaTitle: {
      'Opening the 1998 cabinet': 30,
      'Three decades, side by side': 120,
      Supper: 60,
    },
    statesByMemberId: {
      ...buildAttendeeStates('going', 0, 11),
      [collectorId]: 'offered',
      ...buildAttendeeStates('waitlisted', 11, 14),
    },
  },
  {
    id: 'rumAndRobustos',
    title: 'Rum and Robustos',
    dayOffset: 33,
    capacity: 18,
    venue: 'The Cellar',
    dressCode: 'Jacket, no tie',
    minutesByAgendaTitle: {'Four rums, blind': 60, 'Two robustos': 150},
    statesByMemberId: buildAttendeeStates('going', 0, 12),
  },
  {
    id: 'rollerEvening',
    title: 'An Evening with a Roller',
    dayOffset: 54,
    capacity: 10,
    venue: 'The Courtyard',
    dressCode: 'Smart casual',
    minutesByAgendaTitle: {
      'The five leaves': 40,
      'At the bench': 80,
      'Fresh from the table': 90,
    },
    statesByMemberId: {
      ...buildAttendeeStates('going', 5, 15),
      guest15: 'waitlisted',
      [collectorId]: 'waitlisted',
      guest16: 'waitlisted',
    },
  },
  {
    id: 'terraceOpening',
    title: 'Opening of the Terrace',
    dayOffset: 68,
    status: 'cancelled',
    venue: 'The Roof Terrace',
    dressCode: 'Smart casual',
    minutesByAgendaTitle: {},
    statesByMemberId: buildAttendeeStates('going', 0, 6),
  },
  {
    id: 'foundersDinner',
    title: 'The Founders’ Dinner',
    dayOffset: -27,
    minutesByAgendaTitle: {Reception: 45, Dinner: 105, 'The toast': 60},
    statesByMemberId: {
      ...buildAttendeeStates('checked_in', 0, 16),
      [collectorId]: 'checked_in',
    },
  },
  {
    id: 'blindTasting',
    title: 'The Blind Tasting',
    dayOffset: -62,
    venue: 'The Cellar',
    dressCode: 'Jacket, no tie',
    minutesByAgendaTitle: {},
    statesByMemberId: buildAttendeeStates('checked_in', 4, 14),
  },
];

/** Returns the next 19:30, which is within 24 hours, so that its passes are open. */
function findNextStartTime(now: Date): Date {
  const startTime = set(now, {
    hours: 19,
    minutes: 30,
    seconds: 0,
    milliseconds: 0,
  });
  return startTime > now ? startTime : addDays(startTime, 1);
}

function seedGathering(
  {dayOffset, minutesByAgendaTitle, statesByMemberId, ...fields}: SeedGathering,
  now: Date,
): Promise<void> {
  const startsAt = addDays(findNextStartTime(now), dayOffset).getTime();
  const agenda = buildAgenda(startsAt, minutesByAgendaTitle);
  const attendees = buildAttendees(statesByMemberId, {
    offerExpiresAt: addMinutes(now, OFFER_MINUTES_LEFT).getTime(),
    checkedInAt: Math.min(startsAt, now.getTime()),
  });
  return writeServerGathering(
    buildGathering({...fields, startsAt, agenda}),
    attendees,
  );
}

export async function seedGatherings(now: Date): Promise<void> {
  const members = Object.entries(MEMBER_NAMES_BY_SEAT_NUMBER).map(
    ([seatNumber, displayName], index) =>
      buildMember({
        id: `guest${index}`,
        displayName,
        email: `guest${index}@anilla.example`,
        seatNumber,
        memberSince: toCalendarDate(subMonths(now, 120 - index * 5)),
      }),
  );
  await writeServerDocuments('members', members);
  await Promise.all(
    SEED_GATHERINGS.map(gathering => seedGathering(gathering, now)),
  );
}
