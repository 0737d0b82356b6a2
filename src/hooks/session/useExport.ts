import {toCalendarDate} from '../../models/fields';
import {fetchMemberExport} from '../../services/exportService';
import {waitUntilContentVisible} from '../../store/lockStore';
import {useAction, type Action} from '../app/useAction';
import {useGateways} from '../app/useAppDependencies';
import {useMemberSession} from './useSession';

/** Opens the share sheet with a JSON file of all the member's records. */
export function useExport(): Action {
  const {share} = useGateways();
  const session = useMemberSession();

  return useAction(async () => {
    const memberExport = await fetchMemberExport(session);
    // The system would draw its share sheet above the lock or the sign-in screen.
    await waitUntilContentVisible(session.lockStore);
    if (!session.isCurrent()) {
      return;
    }
    await share.shareTextFile({
      fileName: `anilla-export-${toCalendarDate(memberExport.exportedAt)}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(memberExport, null, 2),
    });
  });
}
