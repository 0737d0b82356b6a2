import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {EmptyState} from '../../../components/states/EmptyState';
import {useBottomMargin} from '../../../hooks/app/useBottomMargin';
import {AttendeeListButton} from './AttendeeListButton';

interface CameraPromptProps {
  reason: 'undetermined' | 'denied' | 'unavailable';
  gatheringId: string;
  onResolve: () => void;
}

/** Replaces the viewfinder while the camera cannot be used. */
export function CameraPrompt({
  reason,
  gatheringId,
  onResolve,
}: CameraPromptProps): ReactNode {
  const {t} = useTranslation('checkIn');
  const paddingBottom = useBottomMargin();
  return (
    <View className="flex-1 bg-background px-5" style={{paddingBottom}}>
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon="camera"
          title={t(`camera.${reason}.title`)}
          message={t(`camera.${reason}.message`)}
        />
      </ScrollView>
      <ButtonRow>
        <AttendeeListButton gatheringId={gatheringId} />
        <Button label={t(`camera.${reason}.action`)} onPress={onResolve} />
      </ButtonRow>
    </View>
  );
}
