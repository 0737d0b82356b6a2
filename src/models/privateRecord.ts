import * as z from 'zod';
import {boxSchema, type Box} from './box';
import {cigarMarkSchema, type CigarMark} from './cigarMark';
import {instantSchema, recordVersionSchema} from './fields';
import {ledgerEntrySchema, type LedgerEntry} from './ledgerEntry';
import {lessonProgressSchema, type LessonProgress} from './lessonProgress';
import {readingSchema, type Reading} from './reading';
import {tastingSchema, type Tasting} from './tasting';

export interface RecordTypes {
  tastings: Tasting;
  boxes: Box;
  ledger: LedgerEntry;
  readings: Reading;
  marks: CigarMark;
  progress: LessonProgress;
}

export type RecordCollection = keyof RecordTypes;

export const recordCollectionSchema = z.enum([
  'tastings',
  'boxes',
  'ledger',
  'readings',
  'marks',
  'progress',
]);
export const RECORD_COLLECTIONS: RecordCollection[] =
  recordCollectionSchema.options;

// Every stored record is validated at launch, so these schemas are compiled.
const RECORD_SCHEMAS: {[C in RecordCollection]: z.ZodType<RecordTypes[C]>} = {
  tastings: z.compile(tastingSchema),
  boxes: z.compile(boxSchema),
  ledger: z.compile(ledgerEntrySchema),
  readings: z.compile(readingSchema),
  marks: z.compile(cigarMarkSchema),
  progress: z.compile(lessonProgressSchema),
};

const tombstoneSchema = recordVersionSchema.extend({deletedAt: instantSchema});

export type Tombstone = z.infer<typeof tombstoneSchema>;

/** One version of a record: its content, or the tombstone that replaced it. */
export type RecordVersion<C extends RecordCollection = RecordCollection> =
  RecordTypes[C] | Tombstone;

/** What a caller saves. The repository assigns `updatedAt`. */
export type RecordContent<C extends RecordCollection> = Omit<
  RecordTypes[C],
  'updatedAt'
>;

type RecordSave = {
  [C in RecordCollection]: {
    type: 'save';
    collection: C;
    content: RecordContent<C>;
  };
}[RecordCollection];

export type RecordChange =
  RecordSave | {type: 'delete'; collection: RecordCollection; id: string};

export function isTombstone(version: unknown): version is Tombstone {
  return (
    typeof version === 'object' && version !== null && 'deletedAt' in version
  );
}

/** Throws a ZodError unless `value` is a tombstone or a valid record of `collection`. */
export function parseRecordVersion<C extends RecordCollection>(
  collection: C,
  value: unknown,
): RecordVersion<C> {
  return isTombstone(value)
    ? tombstoneSchema.parse(value)
    : RECORD_SCHEMAS[collection].parse(value);
}

/** Returns the Firestore field that holds the owner's uid. Local records omit it. */
export function getOwnerField(
  collection: RecordCollection,
): 'ownerId' | 'memberId' {
  return collection === 'progress' ? 'memberId' : 'ownerId';
}
