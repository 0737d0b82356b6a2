import type {Box} from '../../src/models/box';
import type {LedgerEntry} from '../../src/models/ledgerEntry';
import {memberSchema, type Member} from '../../src/models/member';
import type {Reading} from '../../src/models/reading';
import type {Tasting} from '../../src/models/tasting';
import {generateId} from '../../src/services/ids';

const DEFAULT_INSTANT = Date.UTC(2026, 5, 15, 12);

export function buildMember(overrides: Partial<Member> = {}): Member {
  const id = overrides.id ?? generateId();
  return memberSchema.parse({
    id,
    authId: id,
    displayName: 'Elena Marsh',
    email: 'elena@marsh.example',
    seatNumber: '14',
    memberSince: '2019-03-12',
    status: 'active',
    ...overrides,
  });
}

export function buildTasting(overrides: Partial<Tasting> = {}): Tasting {
  return {
    id: generateId(),
    updatedAt: DEFAULT_INSTANT,
    kind: 'quick',
    registerCigarId: null,
    cigarName: 'Cohiba Siglo VI',
    place: 'Terrace',
    rating: 4,
    line: '',
    vitola: null,
    takenAt: DEFAULT_INSTANT,
    scores: null,
    thirds: null,
    flavours: [],
    drink: null,
    durationMin: null,
    boxId: null,
    ...overrides,
  };
}

export function buildBox(overrides: Partial<Box> = {}): Box {
  return {
    id: generateId(),
    updatedAt: DEFAULT_INSTANT,
    line: 'Partagás',
    cigarName: 'Partagás Serie D No. 4',
    registerCigarId: null,
    boxCode: '',
    decoded: {factory: null, month: null, year: null},
    quantity: 10,
    purchasedOn: '2026-06-15',
    price: null,
    readyOn: '2026-06-15',
    location: '',
    ...overrides,
  };
}

export function buildLedgerEntry(
  overrides: Partial<LedgerEntry> = {},
): LedgerEntry {
  return {
    id: generateId(),
    updatedAt: DEFAULT_INSTANT,
    boxId: generateId(),
    direction: 'in',
    count: 10,
    at: DEFAULT_INSTANT,
    tastingId: null,
    note: null,
    ...overrides,
  };
}

export function buildReading(overrides: Partial<Reading> = {}): Reading {
  return {
    id: generateId(),
    updatedAt: DEFAULT_INSTANT,
    tempC: 18.5,
    rh: 66,
    at: DEFAULT_INSTANT,
    ...overrides,
  };
}
