import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {useAnnouncement} from '../../../hooks/app/useAnnouncement';

const STEP_MINUTES = 15;
const MAX_MINUTES = 180;

interface MinutesStepperProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function MinutesStepper({
  minutes,
  onChange,
}: MinutesStepperProps): ReactNode {
  const {t} = useTranslation('pairings', {keyPrefix: 'criteria'});
  const minutesText = t('minutes', {minutes});
  useAnnouncement(minutesText);
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="minus"
        label={t('decreaseMinutes')}
        isDisabled={minutes <= STEP_MINUTES}
        onPress={() => onChange(minutes - STEP_MINUTES)}
      />
      <AppText variant="heading" className="flex-1 text-center">
        {minutesText}
      </AppText>
      <IconButton
        icon="add"
        label={t('increaseMinutes')}
        isDisabled={minutes >= MAX_MINUTES}
        onPress={() => onChange(minutes + STEP_MINUTES)}
      />
    </View>
  );
}
