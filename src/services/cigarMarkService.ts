import type {MarkName} from '../domain/register/marks';
import type {RecordRepository} from './sync/RecordRepository';

export function toggleCigarMark(
  records: RecordRepository,
  memberId: string,
  registerCigarId: string,
  markName: MarkName,
): Promise<void> {
  const id = `${memberId}_${registerCigarId}`;
  return records.commitChanges(() => {
    const mark = records.getRecord('marks', id) ?? {
      id,
      registerCigarId,
      wantToTry: false,
      tried: false,
      favourite: false,
    };
    return [
      {
        type: 'save',
        collection: 'marks',
        content: {...mark, [markName]: !mark[markName]},
      },
    ];
  });
}
