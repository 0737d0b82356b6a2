import {chunk} from 'es-toolkit/array/chunk';
import {partition} from 'es-toolkit/array/partition';
import {uniq} from 'es-toolkit/array/uniq';
import {hasErrorCode} from '../../models/appError';
import {
  RECORD_COLLECTIONS,
  type RecordCollection,
} from '../../models/privateRecord';
import type {RecordRepository} from './RecordRepository';
import type {RecordServer} from './RecordServer';
import type {StoredRecord} from './storedRecord';

const UPLOAD_BATCH_SIZE = 250;
const REFUSAL_CODES = ['permissionDenied', 'invalidInput'];

async function downloadCollection(
  repository: RecordRepository,
  server: RecordServer,
  collection: RecordCollection,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await server.downloadPage(
      collection,
      await repository.readCursor(collection),
    );
    await repository.mergeRemoteVersions(
      collection,
      page.versions,
      page.cursor,
    );
    hasMore = page.hasMore;
  }
}

async function downloadCollections(
  repository: RecordRepository,
  server: RecordServer,
  collections: RecordCollection[],
): Promise<void> {
  // Boxes come last, because a box without its ledger entries would read as empty.
  for (const group of partition(collections, name => name !== 'boxes')) {
    const downloads = group.map(collection =>
      downloadCollection(repository, server, collection),
    );
    // A failure is rethrown only after every download has ended, so that runs never overlap.
    await Promise.allSettled(downloads);
    await Promise.all(downloads);
  }
}

function deleteOrphanedLedgerEntries(
  repository: RecordRepository,
): Promise<void> {
  return repository.commitChanges(() =>
    repository
      .listRecords('ledger')
      .filter(entry => repository.isRecordDeleted('boxes', entry.boxId))
      .map(entry => ({type: 'delete', collection: 'ledger', id: entry.id})),
  );
}

/** Returns false if the server refused the batch. */
async function tryUploadBatch(
  repository: RecordRepository,
  server: RecordServer,
  records: StoredRecord[],
): Promise<boolean> {
  try {
    await server.uploadRecords(records);
  } catch (error) {
    if (REFUSAL_CODES.some(code => hasErrorCode(error, code))) {
      return false;
    }
    throw error;
  }
  await repository.setSyncState(records, 'synced');
  return true;
}

async function uploadIndividually(
  repository: RecordRepository,
  server: RecordServer,
  records: StoredRecord[],
): Promise<void> {
  for (const record of records) {
    if (await tryUploadBatch(repository, server, [record])) {
      continue;
    }
    // Stale and invalid versions are refused alike. Reading back replaces a stale one.
    const remote = await server.downloadRecord(
      record.collection,
      record.version.id,
    );
    await repository.mergeRemoteVersions(
      record.collection,
      remote ? [remote] : [],
      null,
    );
    await repository.setSyncState([record], 'rejected');
  }
}

async function uploadRecords(
  repository: RecordRepository,
  server: RecordServer,
  records: StoredRecord[],
): Promise<void> {
  const [rejectedRecords, pendingRecords] = partition(
    records,
    record => record.syncState === 'rejected',
  );
  for (const batch of chunk(pendingRecords, UPLOAD_BATCH_SIZE)) {
    if (!(await tryUploadBatch(repository, server, batch))) {
      await uploadIndividually(repository, server, batch);
    }
  }
  await uploadIndividually(repository, server, rejectedRecords);
}

/** One sync run. It downloads first, so that stale edits are replaced before they can fail a batch. */
export async function syncRecords(
  repository: RecordRepository,
  server: RecordServer,
): Promise<void> {
  await downloadCollections(repository, server, RECORD_COLLECTIONS);
  await deleteOrphanedLedgerEntries(repository);
  const unsyncedRecords = repository.listUnsyncedRecords();
  await uploadRecords(repository, server, unsyncedRecords);
  // Moves the cursors past this run's uploads.
  await downloadCollections(
    repository,
    server,
    uniq(unsyncedRecords.map(record => record.collection)),
  );
}
