import type {AcademyModule} from '../../src/models/academyModule';
import type {DeskMessage, DeskThread} from '../../src/models/deskThread';
import type {Lesson} from '../../src/models/lesson';
import type {Letter} from '../../src/models/letter';
import type {Lounge} from '../../src/models/lounge';
import {generateId} from '../../src/services/ids';

export function buildLounge(overrides: Partial<Lounge> = {}): Lounge {
  return {
    id: generateId(),
    name: 'The Library Room',
    city: 'London',
    lat: 51.5074,
    lng: -0.1278,
    hours: 'Daily 16:00–01:00',
    notes: '',
    ...overrides,
  };
}

export function buildAcademyModule(
  overrides: Partial<AcademyModule> = {},
): AcademyModule {
  return {id: 'leaf', title: 'The leaf', summary: '', order: 1, ...overrides};
}

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    id: generateId(),
    moduleId: 'leaf',
    title: 'Wrapper, binder and filler',
    order: 1,
    body: 'A cigar has three parts.',
    ...overrides,
  };
}

export function buildLetter(overrides: Partial<Letter> = {}): Letter {
  return {
    id: generateId(),
    title: 'On leaving a box alone',
    issuedOn: '2026-06-12',
    body: 'Take one reading a week.',
    ...overrides,
  };
}

export function buildDeskMessage(
  overrides: Partial<DeskMessage> = {},
): DeskMessage {
  return {
    id: generateId(),
    from: 'member',
    text: 'May I bring a guest?',
    at: Date.UTC(2026, 5, 15, 12),
    ...overrides,
  };
}

export function buildDeskThread(
  overrides: Partial<DeskThread> = {},
): DeskThread {
  return {
    id: generateId(),
    memberId: generateId(),
    memberName: 'Elena Marsh',
    seatNumber: '14',
    subject: 'A guest for February',
    category: 'request',
    status: 'open',
    messages: [buildDeskMessage()],
    ...overrides,
  };
}
