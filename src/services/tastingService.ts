import type {RecordContent} from '../models/privateRecord';
import type {RecordRepository} from './sync/RecordRepository';

export function saveTasting(
  records: RecordRepository,
  tasting: RecordContent<'tastings'>,
): Promise<void> {
  return records.commitChanges(() => [
    {type: 'save', collection: 'tastings', content: tasting},
  ]);
}
