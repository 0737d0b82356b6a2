import {setLessonComplete} from '../../services/lessonProgressService';
import {useAction, type Action} from '../app/useAction';
import {useGateways} from '../app/useAppDependencies';
import {useMemberSession} from '../session/useSession';

export function useSetLessonComplete(lessonId: string): Action<[boolean]> {
  const session = useMemberSession();
  const {haptics} = useGateways();
  return useAction(async isComplete => {
    await setLessonComplete(session, lessonId, isComplete);
    haptics.triggerFeedback(isComplete ? 'success' : 'selection');
  });
}
