import type {RecordContent} from '../models/privateRecord';
import type {RecordRepository} from './sync/RecordRepository';

export function saveReading(
  records: RecordRepository,
  content: RecordContent<'readings'>,
): Promise<void> {
  return records.commitChanges(() => [
    {type: 'save', collection: 'readings', content},
  ]);
}

export function deleteReading(
  records: RecordRepository,
  id: string,
): Promise<void> {
  return records.commitChanges(() => [
    {type: 'delete', collection: 'readings', id},
  ]);
}
