import type * as z from 'zod';

/** A list of Firestore documents that the app reads and caches but does not write. */
export interface DocumentSource<T> {
  collection: string;
  /** Receives `{...fields, id}`. It must also accept its own output, which the cache stores. */
  schema: z.ZodType<T>;
  /** The field `id` is the document id. */
  filter?: {field: string; value: string};
  /** Whether to listen for changes while a screen uses the list. */
  isLive?: boolean;
  /** Set for other members' documents, which must not be stored on this phone. */
  isMemoryOnly?: boolean;
}
