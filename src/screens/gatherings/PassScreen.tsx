import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {EmptyState} from '../../components/states/EmptyState';
import {Notice} from '../../components/states/Notice';
import {ThemeScope} from '../../components/ThemeScope';
import type {GatheringSummary} from '../../domain/gatherings/gatheringSummaries';
import {
  getPassOpeningTime,
  hasConfirmedSeat,
  isPassOpen,
} from '../../domain/gatherings/pass';
import {useCurrentMinute} from '../../hooks/app/useClock';
import {useGatheringSummary} from '../../hooks/gatherings/useGatheringSummaries';
import {formatDate} from '../../i18n/formatting';
import type {Gathering} from '../../models/gathering';
import type {ScreenProps} from '../../navigation/routes';
import {GatheringFallback} from './components/GatheringFallback';
import {PassCode} from './components/PassCode';
import {PassTicket} from './components/PassTicket';

const SKELETON_HEIGHTS = [460];

function PassOpeningTime({gathering}: {gathering: Gathering}): ReactNode {
  const {t} = useTranslation('gatherings');
  return (
    <View
      accessible
      className="mx-6 mb-5 mt-3 items-center gap-1 self-stretch rounded-card bg-background px-4 py-10">
      <Icon name="lock" size={32} />
      <AppText variant="overline" className="pt-3 text-center">
        {t('pass.opens')}
      </AppText>
      <AppText variant="heading" className="text-center">
        {formatDate(getPassOpeningTime(gathering), 'weekdayDateTime')}
      </AppText>
    </View>
  );
}

function UnavailablePass({summary}: {summary: GatheringSummary}): ReactNode {
  const {t} = useTranslation('gatherings');
  const {dispatch} = useNavigation();
  const {gathering, closureReason} = summary;
  return (
    <EmptyState
      icon="qrCode"
      title={t('pass.unavailable.title')}
      message={t(`pass.unavailable.${closureReason ?? 'notGoing'}`)}>
      <Button
        label={t('pass.unavailable.action')}
        onPress={() =>
          dispatch(
            StackActions.popTo('GatheringDetail', {gatheringId: gathering.id}),
          )
        }
      />
    </EmptyState>
  );
}

function PassContent({summary}: {summary: GatheringSummary}): ReactNode {
  const {t} = useTranslation('gatherings');
  const {gathering, rsvp, state, closureReason} = summary;
  const isOpen = isPassOpen(gathering, useCurrentMinute());

  if (closureReason || !hasConfirmedSeat(state) || !rsvp?.passToken) {
    return <UnavailablePass summary={summary} />;
  }
  return (
    <>
      {rsvp.checkedInAt !== null && (
        <Notice
          icon="checkCircle"
          message={t('pass.checkedIn', {
            time: formatDate(rsvp.checkedInAt, 'time'),
          })}
        />
      )}
      <PassTicket gathering={gathering}>
        {isOpen ? (
          <PassCode passToken={rsvp.passToken} />
        ) : (
          <PassOpeningTime gathering={gathering} />
        )}
      </PassTicket>
      {state === 'going' && (
        <AppText variant="caption" className="pt-2 text-center">
          {isOpen ? t('pass.instruction') : t('pass.opensExplanation')}
        </AppText>
      )}
    </>
  );
}

export function PassScreen({route}: ScreenProps<'Pass'>): ReactNode {
  const {t} = useTranslation('gatherings');
  const {summary, loadState} = useGatheringSummary(route.params.gatheringId);
  return (
    <ThemeScope scheme="dark" className="flex-1">
      <StackScreen title={t('pass.title')}>
        {summary ? (
          <ScrollContent>
            <PassContent summary={summary} />
          </ScrollContent>
        ) : (
          <GatheringFallback
            loadState={loadState}
            skeletonHeights={SKELETON_HEIGHTS}
          />
        )}
      </StackScreen>
    </ThemeScope>
  );
}
