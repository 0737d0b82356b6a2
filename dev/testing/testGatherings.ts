import type {Attendee} from '../../src/models/attendance';
import type {Gathering} from '../../src/models/gathering';
import {generateId} from '../../src/services/ids';
import {
  deleteServerGathering,
  writeServerGathering,
} from '../backend/serverGatherings';
import {buildGathering} from './gatheringBuilders';

const createdGatheringIds: string[] = [];

/** Creates a gathering with a unique title on the emulators. Call deleteTestGatherings afterwards. */
export async function createTestGathering(
  overrides: Partial<Gathering> = {},
  attendees: Attendee[] = [],
): Promise<Gathering> {
  const gathering = buildGathering({
    title: `Evening ${generateId().slice(0, 8)}`,
    ...overrides,
  });
  createdGatheringIds.push(gathering.id);
  await writeServerGathering(gathering, attendees);
  return gathering;
}

export async function deleteTestGatherings(): Promise<void> {
  await Promise.all(createdGatheringIds.splice(0).map(deleteServerGathering));
}
