import {
  isTombstone,
  type RecordCollection,
  type RecordVersion,
} from '../models/privateRecord';

/** `updatedAt` must increase even if the device clock moves backwards. */
export function calculateUpdatedAt(
  now: number,
  previous: RecordVersion | undefined,
): number {
  return previous ? Math.max(now, previous.updatedAt + 1) : now;
}

/** Deleting a box deletes its ledger, so no edit may restore the box. */
export function isPermanentlyDeleted(
  collection: RecordCollection,
  version: RecordVersion | undefined,
): boolean {
  return collection === 'boxes' && isTombstone(version);
}

/** The conflict rule. firestore.rules applies the same rule to uploads. */
export function shouldAcceptRemoteVersion(
  collection: RecordCollection,
  local: RecordVersion,
  remote: RecordVersion,
): boolean {
  if (isPermanentlyDeleted(collection, remote)) {
    return true;
  }
  return (
    !isPermanentlyDeleted(collection, local) &&
    remote.updatedAt >= local.updatedAt
  );
}
