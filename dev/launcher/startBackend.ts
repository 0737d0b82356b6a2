import {seedClub} from '../seed/seedClub';
import {startEmulators} from './startEmulators';

/** Starts and seeds everything that the app connects to. */
export async function startBackend({
  isLanEnabled,
}: {
  isLanEnabled: boolean;
}): Promise<void> {
  await startEmulators(isLanEnabled);
  await seedClub();
}
