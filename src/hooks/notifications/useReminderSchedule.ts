import {isEqual} from 'es-toolkit/predicate/isEqual';
import {useEffect, useRef} from 'react';
import type {ScheduledNotification} from '../../models/notification';
import {logBackgroundFailure} from '../../services/connectivity';
import {buildSchedule} from '../../services/notifications/notificationSchedule';
import {useGateways} from '../app/useAppDependencies';
import {useGatherings} from '../gatherings/useGatherings';
import {useRsvps} from '../gatherings/useRsvps';
import {useRecords} from '../records/useRecords';
import {useLockState} from '../session/useLock';
import {useMember} from '../session/useSession';
import {useNotificationPermission} from './useNotificationPermission';

/** Keeps the phone's scheduled notifications equal to the member's reminders. */
export function useReminderSchedule(): void {
  const {notifications} = useGateways();
  const {permission} = useNotificationPermission();
  const {notifyPrefs} = useMember();
  const isRedacted = useLockState(state => state.setting.isEnabled);
  const boxes = useRecords('boxes');
  const ledgerEntries = useRecords('ledger');
  const {documents: gatherings, status: gatheringStatus} = useGatherings();
  const {documents: rsvps, status: rsvpStatus} = useRsvps();
  const appliedScheduleRef = useRef<ScheduledNotification[]>(null);
  const canSchedule =
    permission === 'granted' &&
    gatheringStatus !== 'loading' &&
    rsvpStatus !== 'loading';

  useEffect(() => {
    if (!canSchedule) {
      return;
    }
    const schedule = buildSchedule(
      {notifyPrefs, boxes, ledgerEntries, gatherings, rsvps},
      {isRedacted},
    );
    // Most changes to the records leave the schedule equal, and applying it takes up to 100 native calls.
    if (!isEqual(schedule, appliedScheduleRef.current)) {
      appliedScheduleRef.current = schedule;
      notifications.replaceSchedule(schedule).catch(error => {
        appliedScheduleRef.current = null;
        logBackgroundFailure('replaceSchedule', error);
      });
    }
  }, [
    notifications,
    canSchedule,
    isRedacted,
    notifyPrefs,
    boxes,
    ledgerEntries,
    gatherings,
    rsvps,
  ]);
}
