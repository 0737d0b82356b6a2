import type {DocumentSource} from '../models/documentSource';
import {logWarning} from './logger';

/** Staff edit content by hand, so an invalid document is logged and skipped. */
export function parseDocuments<T>(
  source: DocumentSource<T>,
  documents: {id: string}[],
): T[] {
  return documents.flatMap(document => {
    const result = source.schema.safeParse(document);
    if (!result.success) {
      logWarning(
        `Skipped invalid document ${source.collection}/${document.id}`,
        result.error,
      );
      return [];
    }
    return [result.data];
  });
}
