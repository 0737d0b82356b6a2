import {set, subDays} from 'date-fns';
import {sortBy} from 'es-toolkit/array';
import {range} from 'es-toolkit/math';
import {invariant} from 'es-toolkit/util';
import {loadRegisterCigars} from '../../scripts/registerData';
import {getCigarFullName} from '../../src/domain/register/cigarNames';
import {findVitola} from '../../src/domain/vitolas';
import type {RegisterCigar} from '../../src/models/registerCigar';
import type {Tasting} from '../../src/models/tasting';
import {writeServerRecords} from '../backend/serverData';
import {buildTasting} from '../testing/builders';
import {SEED_LOGINS} from './logins';
import {SAMPLE_CIGARS, type SampleCigar} from './sampleTastingNotes';

const AVERAGE_INTERVAL_DAYS = 3.9;
// A sine wave moves the dates, so that some months have more tastings than others.
const MAX_SHIFT_DAYS = 13;
const SHIFT_RADIANS_PER_TASTING = 0.14;
const PLACES = [
  'The Library Room',
  'Terrace',
  'Home',
  'Terrace',
  'The Cellar',
  'Home',
  'Salón del Prado',
];
const DRINKS = [
  'Aged rum',
  'Espresso',
  'Oloroso sherry',
  'Sparkling water',
  'Armagnac',
];

function getCyclicItem<T>(items: T[], index: number): T {
  const item = items[index % items.length];
  invariant(item, 'items must not be empty');
  return item;
}

function calculateTakenAt(now: Date, index: number): number {
  const ageDays =
    2 +
    index * AVERAGE_INTERVAL_DAYS -
    MAX_SHIFT_DAYS * Math.sin(index * SHIFT_RADIANS_PER_TASTING);
  return set(subDays(now, Math.round(ageDays)), {
    hours: 21 - (index % 5),
    minutes: (index * 25) % 60,
  }).getTime();
}

function buildDetails(
  sample: SampleCigar,
  cigar: RegisterCigar,
  rating: number,
  index: number,
): Partial<Tasting> {
  const score = 2 * rating;
  const smokingMinutes = findVitola(cigar.vitola)?.smokingMinutes;
  return {
    kind: 'full',
    scores: {
      draw: score - 1,
      burn: score - 2 + (index % 3),
      construction: score - 1 + (index % 2),
      flavour: score,
    },
    thirds: sample.thirds,
    flavours: sample.flavours.slice(0, getCyclicItem([4, 3, 5, 2], index)),
    drink: getCyclicItem(DRINKS, index),
    durationMin: smokingMinutes
      ? smokingMinutes + getCyclicItem([-5, 5, 10], index)
      : null,
  };
}

export async function seedDiary(now: Date): Promise<void> {
  const cigars = loadRegisterCigars();
  // Each cigar's tastings are spread evenly over the year.
  const occasions = SAMPLE_CIGARS.flatMap(sample =>
    range(sample.tastingCount).map(repetition => ({
      sample,
      repetition,
      yearFraction: repetition / sample.tastingCount,
    })),
  );
  const tastings = sortBy(occasions, ['yearFraction']).map(
    ({sample, repetition}, index) => {
      const cigar = cigars.find(({id}) => id === sample.registerCigarId);
      invariant(
        cigar,
        `registerCigarId "${sample.registerCigarId}" is not in the register`,
      );
      const [rating, line] = getCyclicItem(sample.verdicts, repetition);
      const takenAt = calculateTakenAt(now, index);
      const isFullTasting = index % 3 !== 1;
      return buildTasting({
        id: `seedTasting${index}`,
        updatedAt: takenAt,
        registerCigarId: cigar.id,
        cigarName: getCigarFullName(cigar),
        vitola: cigar.vitola,
        place: getCyclicItem(PLACES, index),
        rating,
        line,
        takenAt,
        ...(isFullTasting && buildDetails(sample, cigar, rating, index)),
      });
    },
  );
  await writeServerRecords(
    SEED_LOGINS.collector.memberId,
    'tastings',
    tastings,
  );
}
