import {set, subDays} from 'date-fns';
import {range} from 'es-toolkit/math';
import type {Tasting} from '../../src/models/tasting';
import {writeServerRecords} from '../backend/serverData';
import {buildTasting} from '../testing/builders';
import {SEED_LOGINS} from './logins';

const TASTING_COUNT = 86;
const AVERAGE_INTERVAL_DAYS = 4.2;

const SAMPLE_TASTINGS: Partial<Tasting>[] = [
  {
    cigarName: 'Cohiba Siglo VI',
    place: 'The Library Room',
    rating: 5,
    line: 'Honey and cedar all the way down.',
  },
  {
    cigarName: 'Montecristo No. 2',
    place: 'Terrace',
    rating: 4,
    line: 'Tight at first, then it opened.',
  },
  {
    cigarName: 'Trinidad Reyes',
    place: 'Home',
    rating: 4,
    line: 'Short and sweet, with coffee.',
  },
  {
    cigarName: 'Partagás Serie D No. 4',
    place: 'Terrace',
    rating: 4,
    line: 'Pepper up front, then leather and rain.',
  },
  {
    cigarName: 'Bolívar Belicosos Finos',
    place: 'The Cellar',
    rating: 5,
    line: 'Dark, slow and worth the wait.',
  },
  {
    cigarName: 'Por Larrañaga Petit Coronas',
    place: 'Home',
    rating: 3,
    line: 'Still young. Try again next winter.',
  },
];

export async function seedDiary(now: Date): Promise<void> {
  const tastings = range(TASTING_COUNT).map(index => {
    const takenAt = set(
      subDays(now, 2 + Math.round(index * AVERAGE_INTERVAL_DAYS)),
      {hours: 20, minutes: 30},
    ).getTime();
    return buildTasting({
      ...SAMPLE_TASTINGS[index % SAMPLE_TASTINGS.length],
      id: `seedTasting${index}`,
      takenAt,
      updatedAt: takenAt,
    });
  });
  await writeServerRecords(
    SEED_LOGINS.collector.memberId,
    'tastings',
    tastings,
  );
}
