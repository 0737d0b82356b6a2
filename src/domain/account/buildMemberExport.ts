import type {
  ExportCollection,
  ExportedDocument,
  MemberExport,
} from '../../models/memberExport';
import {
  isTombstone,
  parseRecordVersion,
  type RecordCollection,
  type RecordVersion,
} from '../../models/privateRecord';
import {shouldAcceptRemoteVersion} from '../recordVersions';

interface ServerCollection {
  collection: ExportCollection;
  /** Includes tombstones, which can outrank an unsynced edit. */
  documents: ExportedDocument[];
}

interface UnsyncedRecord {
  collection: RecordCollection;
  version: RecordVersion;
}

function mergeDocuments(
  serverDocuments: ExportedDocument[],
  unsyncedRecords: UnsyncedRecord[],
): ExportedDocument[] {
  const documentsById = new Map(
    serverDocuments.map(document => [document.id, document]),
  );
  for (const {collection, version} of unsyncedRecords) {
    const remote = documentsById.get(version.id);
    const isSuperseded =
      remote !== undefined &&
      shouldAcceptRemoteVersion(
        collection,
        version,
        parseRecordVersion(collection, remote),
      );
    if (!isSuperseded) {
      documentsById.set(version.id, version);
    }
  }
  return Array.from(documentsById.values()).filter(
    document => !isTombstone(document),
  );
}

/** Returns the documents that the server will hold once `unsyncedRecords` have synced. */
export function buildMemberExport(
  serverCollections: ServerCollection[],
  unsyncedRecords: UnsyncedRecord[],
  exportedAt: number,
): MemberExport {
  const collections = Object.fromEntries(
    serverCollections.map(({collection, documents}) => [
      collection,
      mergeDocuments(
        documents,
        unsyncedRecords.filter(record => record.collection === collection),
      ),
    ]),
  );
  return {format: 'anilla-export', version: 1, exportedAt, collections};
}
