import type {RecordChange} from '../../src/models/privateRecord';
import type {Tasting} from '../../src/models/tasting';
import type {RecordRepository} from '../../src/services/sync/RecordRepository';

export function commitChange(
  records: RecordRepository,
  change: RecordChange,
): Promise<void> {
  return records.commitChanges(() => [change]);
}

export function commitTastings(
  records: RecordRepository,
  tastings: Tasting[],
): Promise<void> {
  return records.commitChanges(() =>
    tastings.map(content => ({type: 'save', collection: 'tastings', content})),
  );
}
