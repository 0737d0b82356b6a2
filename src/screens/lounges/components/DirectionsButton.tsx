import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {buildDirectionsUrl} from '../../../domain/lounges/directionsUrl';
import {useIsNarrowWindow} from '../../../hooks/app/useIsNarrowWindow';
import {useOpenUrl} from '../../../hooks/app/useOpenUrl';
import type {Lounge} from '../../../models/lounge';

export function DirectionsButton({lounge}: {lounge: Lounge}): ReactNode {
  const {t} = useTranslation('lounges');
  const openUrl = useOpenUrl(t('directionsFailed'));
  const isNarrow = useIsNarrowWindow();
  const accessibilityLabel = t('directionsTo', {name: lounge.name});

  function openDirections(): void {
    openUrl(buildDirectionsUrl(lounge, Platform.OS));
  }

  return isNarrow ? (
    <IconButton
      icon="directions"
      label={accessibilityLabel}
      onPress={openDirections}
    />
  ) : (
    <Button
      isCompact
      variant="outlined"
      icon="directions"
      label={t('directions')}
      accessibilityLabel={accessibilityLabel}
      onPress={openDirections}
    />
  );
}
