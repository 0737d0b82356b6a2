import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../../components/Divider';
import {IconButton} from '../../../components/IconButton';
import {CAMERA_MAX_ZOOM, CAMERA_MIN_ZOOM} from '../../../constants/map';

interface ZoomButtonsProps {
  zoom: number;
  onZoom: (zoomDelta: number) => void;
}

export function ZoomButtons({zoom, onZoom}: ZoomButtonsProps): ReactNode {
  const {t} = useTranslation('lounges');
  return (
    <View className="absolute bottom-11 right-3 rounded-full border border-border bg-surface">
      <IconButton
        variant="plain"
        icon="add"
        label={t('zoomIn')}
        isDisabled={zoom >= CAMERA_MAX_ZOOM}
        onPress={() => onZoom(1)}
      />
      <Divider />
      <IconButton
        variant="plain"
        icon="minus"
        label={t('zoomOut')}
        isDisabled={zoom <= CAMERA_MIN_ZOOM}
        onPress={() => onZoom(-1)}
      />
    </View>
  );
}
