import {useId, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Badge} from '../../../components/Badge';
import {StackHeader} from '../../../components/layout/StackHeader';
import {MAP_COLORS} from '../../../constants/map';

/** The header, on a gradient that keeps it legible when a pin passes under it. */
export function MapHeader({isOffline}: {isOffline: boolean}): ReactNode {
  const {t} = useTranslation(['lounges', 'common']);
  const gradientId = useId();
  return (
    <View className="absolute left-0 right-0 top-0">
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop
                offset="0.4"
                stopColor={MAP_COLORS.sea}
                stopOpacity={0.85}
              />
              <Stop offset="1" stopColor={MAP_COLORS.sea} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <StackHeader title={t('title')} />
      {isOffline && (
        <View className="absolute bottom-2 right-5 h-touch justify-center">
          <Badge label={t('common:offline.title')} isEmphasized />
        </View>
      )}
    </View>
  );
}
