import type {DocumentSnapshot} from 'firebase-admin/firestore';
import type * as z from 'zod';

/** Returns null for a missing or invalid document, which the app does not show either. */
export function parseSnapshot<T>(
  schema: z.ZodType<T>,
  snapshot: DocumentSnapshot | undefined,
): T | null {
  return schema.safeParse({...snapshot?.data(), id: snapshot?.id}).data ?? null;
}
