import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {buildCalendarItems} from '../../domain/gatherings/calendarItems';
import {describeError} from '../../i18n/errorMessages';
import {hasErrorCode} from '../../models/appError';
import type {Gathering} from '../../models/gathering';
import type {CalendarEventIds} from '../../models/rsvp';
import {
  saveCalendarItems,
  type CalendarSaveResult,
} from '../../services/calendarService';
import {logBackgroundFailure} from '../../services/connectivity';
import {uploadCalendarEventIds} from '../../services/rsvpService';
import {showErrorToast, showToast} from '../app/toasts';
import {useAction, type Action} from '../app/useAction';
import {useGateways} from '../app/useAppDependencies';
import {useConfirmation} from '../app/useConfirmation';
import {useMemberSession} from '../session/useSession';

const SAVE_OUTCOMES = ['added', 'updated', 'existing'] as const;
const UPLOAD_RETRY_COUNT = 3;

export function useAddToCalendar(gathering: Gathering): Action {
  const {t} = useTranslation(['gatherings', 'common']);
  const session = useMemberSession();
  const {calendar, links} = useGateways();
  const requestConfirmation = useConfirmation();
  const uploadMutation = useMutation({
    // Unlike a reply, this write is safe to hold until the connection returns.
    networkMode: 'online',
    retry: UPLOAD_RETRY_COUNT,
    scope: {id: 'calendarEventIds'},
    mutationFn: (eventIds: CalendarEventIds) =>
      uploadCalendarEventIds(session, gathering.id, eventIds),
    onError: error => logBackgroundFailure('uploadCalendarEventIds', error),
  });

  function showResult({counts, failedTitles}: CalendarSaveResult): void {
    const sentences = [
      ...failedTitles.map(title => t('calendar.failed', {title})),
      ...SAVE_OUTCOMES.filter(outcome => counts[outcome] > 0).map(outcome =>
        t(`calendar.${outcome}`, {count: counts[outcome]}),
      ),
    ];
    showToast(
      sentences.join('\n'),
      failedTitles.length > 0 ? 'error' : 'success',
    );
  }

  const settingsPromptAction = useAction(async (error: unknown) => {
    const isConfirmed = await requestConfirmation({
      title: t('calendar.deniedTitle'),
      message: describeError(error),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (isConfirmed) {
      await links.openSettings();
    }
  });

  async function saveGathering(): Promise<void> {
    const items = buildCalendarItems(gathering, t('calendar.eventNotes'));
    const result = await saveCalendarItems(
      session,
      calendar,
      gathering.id,
      items,
    );
    uploadMutation.mutate(result.eventIds);
    showResult(result);
  }

  function handleSaveError(error: unknown): void {
    if (hasErrorCode(error, 'calendarAccessDenied')) {
      settingsPromptAction.run(error);
    } else {
      showErrorToast(error);
    }
  }

  return useAction(saveGathering, handleSaveError);
}
