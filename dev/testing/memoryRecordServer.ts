import {shouldAcceptRemoteVersion} from '../../src/domain/recordVersions';
import {AppError} from '../../src/models/appError';
import type {
  RecordCollection,
  RecordVersion,
} from '../../src/models/privateRecord';
import type {RecordServer} from '../../src/services/sync/RecordServer';
import {
  buildRecordKey,
  getRecordKey,
  type StoredRecord,
} from '../../src/services/sync/storedRecord';

interface ServerDocument {
  collection: RecordCollection;
  version: RecordVersion;
  sequenceNumber: number;
}

export interface MemoryRecordServer extends RecordServer {
  isReachable: boolean;
}

/** A RecordServer for tests that do not start the emulators. */
export function createMemoryRecordServer(
  pageSize: number = 400,
): MemoryRecordServer {
  const documents = new Map<string, ServerDocument>();
  let sequenceNumber = 0;

  function requireConnection(): void {
    if (!server.isReachable) {
      throw new AppError('connectionNeeded', 'isReachable is false');
    }
  }

  function isStale(record: StoredRecord): boolean {
    const document = documents.get(getRecordKey(record));
    return (
      document !== undefined &&
      shouldAcceptRemoteVersion(
        record.collection,
        record.version,
        document.version,
      )
    );
  }

  const server: MemoryRecordServer = {
    isReachable: true,
    async downloadPage(collection, cursor) {
      requireConnection();
      const page = Array.from(documents.values())
        .filter(
          document =>
            document.collection === collection &&
            document.sequenceNumber > (cursor?.syncedAt.seconds ?? 0),
        )
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
        .slice(0, pageSize);
      const lastDocument = page.at(-1);
      return {
        versions: page.map(document => document.version),
        cursor: lastDocument
          ? {
              syncedAt: {seconds: lastDocument.sequenceNumber, nanoseconds: 0},
              id: lastDocument.version.id,
            }
          : null,
        hasMore: page.length === pageSize,
      };
    },
    async downloadRecord(collection, id) {
      requireConnection();
      return documents.get(buildRecordKey(collection, id))?.version;
    },
    async uploadRecords(records) {
      requireConnection();
      if (records.some(isStale)) {
        throw new AppError(
          'permissionDenied',
          'records contains a stale version',
        );
      }
      for (const record of records) {
        sequenceNumber += 1;
        documents.set(getRecordKey(record), {
          collection: record.collection,
          version: {...record.version},
          sequenceNumber,
        });
      }
    },
  };
  return server;
}
