import {useMemo} from 'react';
import type {MarkName, MarksByCigarId} from '../../domain/register/marks';
import {toggleCigarMark} from '../../services/cigarMarkService';
import {useAction, type Action} from '../app/useAction';
import {useGateways} from '../app/useAppDependencies';
import {useRecords} from '../records/useRecords';
import {useMemberSession} from '../session/useSession';

export function useCigarMarks(): MarksByCigarId {
  const marks = useRecords('marks');
  return useMemo(
    () => new Map(marks.map(mark => [mark.registerCigarId, mark])),
    [marks],
  );
}

export function useToggleCigarMark(cigarId: string): Action<[MarkName]> {
  const {records, memberId} = useMemberSession();
  const {haptics} = useGateways();
  return useAction(async markName => {
    await toggleCigarMark(records, memberId, cigarId, markName);
    haptics.triggerFeedback('selection');
  });
}
