import {seedDiary} from './seedDiary';
import {seedMembers} from './seedMembers';

/** Fills empty emulators with a fictional club, dated relative to today. */
export async function seedClub(): Promise<void> {
  const now = new Date();
  await seedMembers(now);
  await seedDiary(now);
}
