import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {ThemeScope} from '../../../components/ThemeScope';
import {getPassOpeningTime, isPassOpen} from '../../../domain/gatherings/pass';
import {useBottomMargin} from '../../../hooks/app/useBottomMargin';
import {useCurrentMinute} from '../../../hooks/app/useClock';
import {useIsOnline} from '../../../hooks/app/useIsOnline';
import {useTheme} from '../../../hooks/app/useTheme';
import type {PassScan} from '../../../hooks/checkIn/usePassScan';
import {formatDate} from '../../../i18n/formatting';
import type {Gathering} from '../../../models/gathering';
import {AttendeeListButton} from './AttendeeListButton';
import {ScanMessage, ScanResult} from './ScanResult';

interface ScanStatusProps {
  gathering: Gathering;
  scan: PassScan;
}

function useIdleInstruction(gathering: Gathering): string {
  const {t} = useTranslation('checkIn');
  const isOnline = useIsOnline();
  if (!isPassOpen(gathering, useCurrentMinute())) {
    return t('scan.notOpen', {
      time: formatDate(getPassOpeningTime(gathering), 'weekdayDateTime'),
    });
  }
  return isOnline ? t('scan.ready') : t('scan.offline');
}

function ScanStatus({gathering, scan}: ScanStatusProps): ReactNode {
  const {t} = useTranslation('checkIn');
  const {colors} = useTheme();
  const idleInstruction = useIdleInstruction(gathering);
  switch (scan.outcome) {
    case 'idle':
      return (
        <AppText variant="heading" className="text-center">
          {idleInstruction}
        </AppText>
      );
    case 'pending':
      return (
        <View className="flex-row items-center justify-center gap-3">
          <ActivityIndicator color={colors.primary} />
          <AppText variant="heading" className="shrink">
            {t('scan.pending')}
          </AppText>
        </View>
      );
    case 'failed':
      return (
        <ScanMessage
          icon="warning"
          overline={t('scan.failed')}
          title={scan.message}
        />
      );
    default:
      return <ScanResult result={scan} />;
  }
}

/** Turns white only for a successful check-in, so that staff can tell the result without reading. */
export function ScanPanel({
  gathering,
  scan,
  onReset,
}: ScanStatusProps & {onReset: () => void}): ReactNode {
  const {t} = useTranslation('checkIn');
  const paddingBottom = useBottomMargin();
  const isFinished = scan.outcome !== 'idle' && scan.outcome !== 'pending';
  return (
    <ThemeScope
      scheme={scan.outcome === 'checkedIn' ? 'light' : 'dark'}
      className="shrink gap-5 rounded-t-sheet bg-surface px-5 pt-6"
      style={{paddingBottom}}>
      <ScrollView alwaysBounceVertical={false}>
        <ScanStatus gathering={gathering} scan={scan} />
      </ScrollView>
      <ButtonRow>
        <AttendeeListButton gatheringId={gathering.id} />
        {isFinished && (
          <Button
            label={scan.outcome === 'failed' ? t('scan.again') : t('scan.next')}
            onPress={onReset}
          />
        )}
      </ButtonRow>
    </ThemeScope>
  );
}
