import {buildMemberExport} from '../domain/account/buildMemberExport';
import {exportMemberDataContract} from '../models/callables/account';
import {
  EXPORT_COLLECTIONS,
  type ExportCollection,
  type ExportedDocument,
  type MemberExport,
} from '../models/memberExport';
import type {MemberClient} from './memberClient';

const PAGE_TIMEOUT_MS = 60_000;

type ExportClient = Pick<MemberClient, 'callFunction' | 'records'>;

async function downloadDocuments(
  client: ExportClient,
  collection: ExportCollection,
  cursor: string | null = null,
): Promise<ExportedDocument[]> {
  const {documents, nextCursor} = await client.callFunction(
    exportMemberDataContract,
    {collection, cursor},
    PAGE_TIMEOUT_MS,
  );
  return nextCursor === null
    ? documents
    : documents.concat(await downloadDocuments(client, collection, nextCursor));
}

export async function fetchMemberExport(
  client: ExportClient,
): Promise<MemberExport> {
  // Read first: a record that uploads after its page was downloaded would be in neither list.
  const unsyncedRecords = client.records.listUnsyncedRecords();
  const serverCollections = await Promise.all(
    EXPORT_COLLECTIONS.map(async collection => ({
      collection,
      documents: await downloadDocuments(client, collection),
    })),
  );
  return buildMemberExport(serverCollections, unsyncedRecords, Date.now());
}
