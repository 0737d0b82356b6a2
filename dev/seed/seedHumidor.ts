import {addDays, subDays, subHours, subMonths} from 'date-fns';
import {range, round} from 'es-toolkit/math';
import {loadRegisterCigars} from '../../scripts/registerData';
import {decodeBoxCode} from '../../src/domain/humidor/boxCode';
import {getCigarFullName} from '../../src/domain/register/cigarNames';
import type {Box} from '../../src/models/box';
import {toCalendarDate} from '../../src/models/fields';
import type {LedgerEntry} from '../../src/models/ledgerEntry';
import type {Reading} from '../../src/models/reading';
import type {RegisterCigar} from '../../src/models/registerCigar';
import {writeServerRecords} from '../backend/serverData';
import {buildBox, buildLedgerEntry, buildReading} from '../testing/builders';
import {buildOpeningEntry} from '../testing/humidorBuilders';
import {SEED_LOGINS} from './logins';
import sampleBoxes from './sampleBoxes.json';

const READING_COUNT = 200;
const READING_INTERVAL_HOURS = 48;
const REMOVAL_INTERVAL_DAYS = 38;
const REMOVAL_NOTES = [
  'After dinner',
  'For the autumn table',
  'A gift for Tom',
];
const OUTLIERS_BY_INDEX: Record<number, Partial<Reading>> = {
  6: {rh: 70.5},
  7: {rh: 74.5, tempC: 20},
  8: {rh: 71},
  33: {rh: 60},
  84: {tempC: 22.5},
};

type SampleBox = (typeof sampleBoxes)[number];

function buildSeedBox(
  {monthsOwned, readyInDays, removedCounts, ...fields}: SampleBox,
  registerCigars: RegisterCigar[],
  now: Date,
): Box {
  const cigar = registerCigars.find(
    candidate => getCigarFullName(candidate) === fields.cigarName,
  );
  const decoded = decodeBoxCode(fields.boxCode, toCalendarDate(now));
  if (!cigar || !decoded) {
    throw new Error(`${fields.id} has an unknown cigarName or boxCode`);
  }
  const purchasedAt = subMonths(now, monthsOwned);
  return buildBox({
    ...fields,
    line: cigar.brand,
    registerCigarId: cigar.id,
    decoded,
    purchasedOn: toCalendarDate(purchasedAt),
    readyOn: toCalendarDate(addDays(now, readyInDays)),
    updatedAt: purchasedAt.getTime(),
  });
}

function buildRemovals(sampleBox: SampleBox, now: Date): LedgerEntry[] {
  return sampleBox.removedCounts.map((count, index) => {
    const at = subDays(now, 7 + index * REMOVAL_INTERVAL_DAYS).getTime();
    return buildLedgerEntry({
      id: `${sampleBox.id}Removal${index}`,
      boxId: sampleBox.id,
      direction: 'out',
      count,
      note: REMOVAL_NOTES[index] ?? null,
      at,
      updatedAt: at,
    });
  });
}

function buildSeedReading(index: number, now: Date): Reading {
  const at = subHours(now, 1 + index * READING_INTERVAL_HOURS).getTime();
  return buildReading({
    id: `seedReading${index}`,
    tempC: round(18.5 + Math.sin(index / 3) * 0.8 + Math.sin(index / 29), 1),
    rh: round(66 + Math.sin(index / 2) + Math.sin(index / 11) * 2, 1),
    at,
    updatedAt: at,
    ...OUTLIERS_BY_INDEX[index],
  });
}

export async function seedHumidor(now: Date): Promise<void> {
  const {memberId} = SEED_LOGINS.collector;
  const registerCigars = loadRegisterCigars();
  const boxes = sampleBoxes.map(box => buildSeedBox(box, registerCigars, now));
  await Promise.all([
    writeServerRecords(memberId, 'boxes', boxes),
    writeServerRecords(memberId, 'ledger', [
      ...boxes.map(buildOpeningEntry),
      ...sampleBoxes.flatMap(box => buildRemovals(box, now)),
    ]),
    writeServerRecords(
      memberId,
      'readings',
      range(READING_COUNT).map(index => buildSeedReading(index, now)),
    ),
  ]);
}
