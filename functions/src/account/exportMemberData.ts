import {cloneDeepWith, omit} from 'es-toolkit/object';
import {
  FieldPath,
  Timestamp,
  type DocumentData,
} from 'firebase-admin/firestore';
import {exportMemberDataContract} from '../../../src/models/callables/account';
import type {ExportedDocument} from '../../../src/models/memberExport';
import {defineCallable} from '../defineCallable';
import {buildOwnerQuery} from './memberQueries';

// A response is limited to 32 MB. A tasting can reach 30 KB and a thread 1 MB.
const PAGE_SIZE = 500;
const THREAD_PAGE_SIZE = 20;
// The file leaves the app, so it must not contain a door pass or an installation id.
const OMITTED_FIELDS = [
  'passToken',
  'pushToken',
  'calendarEventIds',
  'syncedAt',
  'ownerId',
  'memberId',
];

function buildExportedDocument(
  id: string,
  fields: DocumentData,
): ExportedDocument {
  return cloneDeepWith({id, ...omit(fields, OMITTED_FIELDS)}, value =>
    value instanceof Timestamp ? value.toMillis() : undefined,
  );
}

/** Returns one page of the caller's documents in `collection`, in id order. */
export const exportMemberData = defineCallable(
  exportMemberDataContract,
  async ({collection, cursor}, caller) => {
    if (collection === 'members') {
      return {
        documents: [buildExportedDocument(caller.id, caller)],
        nextCursor: null,
      };
    }
    const pageSize =
      collection === 'deskThreads' ? THREAD_PAGE_SIZE : PAGE_SIZE;
    const query = buildOwnerQuery(collection, caller.id)
      .orderBy(FieldPath.documentId())
      .limit(pageSize);
    const {docs} = await (cursor ? query.startAfter(cursor) : query).get();
    return {
      documents: docs.map(snapshot =>
        buildExportedDocument(snapshot.id, snapshot.data()),
      ),
      nextCursor: docs[pageSize - 1]?.id ?? null,
    };
  },
  {memory: '512MiB'},
);
