import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {isPassOpen} from '../../../domain/gatherings/pass';
import {isGatheringOpen} from '../../../domain/gatherings/schedule';
import {useCurrentMinute} from '../../../hooks/app/useClock';
import {useAttendeeActions} from '../../../hooks/checkIn/useAttendeeActions';
import {formatDate, joinDetails} from '../../../i18n/formatting';
import type {NamedAttendee} from '../../../models/callables/checkIn';
import type {Gathering} from '../../../models/gathering';
import {formatSeat} from '../checkInLabels';

interface AttendeeRowProps {
  gathering: Gathering;
  attendee: NamedAttendee;
  /** 1-based, within the attendee's section. */
  position: number;
  refreshAttendees: () => Promise<unknown>;
}

export function AttendeeRow({
  gathering,
  attendee,
  position,
  refreshAttendees,
}: AttendeeRowProps): ReactNode {
  const {t} = useTranslation(['checkIn', 'common']);
  const now = useCurrentMinute();
  const {checkInAction, undoAction, removeAction} = useAttendeeActions(
    gathering.id,
    attendee,
    refreshAttendees,
  );
  const {displayName: name, state, checkedInAt, offerExpiresAt} = attendee;
  const isEditable = isGatheringOpen(gathering, now);
  const details = joinDetails(
    formatSeat(attendee),
    checkedInAt === null
      ? null
      : t('attendees.arrivedAt', {time: formatDate(checkedInAt, 'time')}),
    offerExpiresAt === null
      ? null
      : t('attendees.offerDeadline', {
          time: formatDate(offerExpiresAt, 'weekdayTime'),
        }),
  );

  return (
    <View className="min-h-[68px] flex-row flex-wrap items-center gap-2 rounded-card bg-surface py-3 pl-4 pr-3">
      {state === 'waitlisted' && (
        <AppText variant="title" className="min-w-6">
          {position}
        </AppText>
      )}
      <View accessible className="min-w-[39%] flex-1">
        <AppText variant="bodyMedium" numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption">{details}</AppText>
      </View>
      <View className="flex-row items-center gap-2">
        {state === 'going' && isPassOpen(gathering, now) && (
          <Button
            isCompact
            label={t('attendees.checkIn')}
            accessibilityLabel={t('attendees.checkInMember', {name})}
            isBusy={checkInAction.isRunning}
            onPress={checkInAction.run}
          />
        )}
        {isEditable && state === 'checked_in' && (
          <Button
            isCompact
            variant="tonal"
            label={t('common:actions.undo')}
            accessibilityLabel={t('attendees.undoMember', {name})}
            isBusy={undoAction.isRunning}
            onPress={undoAction.run}
          />
        )}
        {isEditable && state !== 'checked_in' && (
          <IconButton
            icon="trash"
            label={t('attendees.removeMember', {name})}
            isDisabled={removeAction.isRunning}
            onPress={removeAction.run}
          />
        )}
      </View>
    </View>
  );
}
