import {seedClubContent} from './seedClubContent';
import {seedDiary} from './seedDiary';
import {seedGatherings} from './seedGatherings';
import {seedHumidor} from './seedHumidor';
import {seedMembers} from './seedMembers';
import {seedRegister} from './seedRegister';

/** Fills empty emulators with a fictional club, dated relative to today. */
export async function seedClub(): Promise<void> {
  const now = new Date();
  await seedMembers(now);
  await Promise.all([
    seedRegister(now),
    seedDiary(now),
    seedHumidor(now),
    seedGatherings(now),
    seedClubContent(now),
  ]);
}
