import type {Route} from '@react-navigation/native';
import {useEffect} from 'react';
import {isBoxReady} from '../../domain/humidor/stock';
import {notificationTargetSchema} from '../../models/notification';
import {useToday} from '../app/useClock';
import {useOwnThreads} from '../desk/useDeskThreads';
import {useRsvps} from '../gatherings/useRsvps';
import {useRecords} from '../records/useRecords';
import {useMember} from '../session/useSession';
import {useNotificationPermission} from './useNotificationPermission';

const BOX_ROUTE_NAMES = ['Humidor', 'BoxDetail', 'AgeingCalendar'];
const DESK_ROUTE_NAMES = ['DeskThreadList', 'DeskThread'];

/** Whether `route` shows something of the member's that will lead to a notification. */
function useIsNotificationExpected(route: Route<string> | undefined): boolean {
  const {notifyPrefs} = useMember();
  const {documents: rsvps} = useRsvps();
  const {documents: threads} = useOwnThreads();
  const boxes = useRecords('boxes');
  const today = useToday();

  if (route && BOX_ROUTE_NAMES.includes(route.name)) {
    return notifyPrefs.ready && boxes.some(box => !isBoxReady(box, today));
  }
  if (route && DESK_ROUTE_NAMES.includes(route.name)) {
    return notifyPrefs.desk && threads.some(({status}) => status === 'open');
  }
  const target = notificationTargetSchema.safeParse(route).data;
  if (target?.name === 'GatheringDetail') {
    const {gatheringId} = target.params;
    const state = rsvps.find(rsvp => rsvp.gatheringId === gatheringId)?.state;
    return (
      (notifyPrefs.gatherings && state === 'going') ||
      (notifyPrefs.waitlist && (state === 'waitlisted' || state === 'offered'))
    );
  }
  return false;
}

/** Asks for the permission on the first screen where its purpose is evident, which is never Home. */
export function usePermissionPrompt(
  currentRoute: Route<string> | undefined,
): void {
  const {permission, requestPermission} = useNotificationPermission();
  const shouldPrompt =
    useIsNotificationExpected(currentRoute) && permission === 'undetermined';

  useEffect(() => {
    if (shouldPrompt) {
      requestPermission();
    }
  }, [shouldPrompt, requestPermission]);
}
