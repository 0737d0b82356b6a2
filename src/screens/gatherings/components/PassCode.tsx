import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {PAGE_MARGIN} from '../../../constants/theme';
import {encodePassCode} from '../../../domain/gatherings/pass';
import {useMaximumBrightness} from '../../../hooks/gatherings/useMaximumBrightness';

const MAX_HEIGHT_RATIO = 0.38;
// A reader needs a margin of at least 4 modules, and a pass code is at least 29 modules wide.
const QUIET_ZONE_RATIO = 4.2 / 29;

export function PassCode({passToken}: {passToken: string}): ReactNode {
  const {t} = useTranslation('gatherings');
  const {width, height} = useWindowDimensions();
  const size = Math.floor(
    Math.min(width - 2 * PAGE_MARGIN, height * MAX_HEIGHT_RATIO),
  );
  useMaximumBrightness();
  return (
    <View
      accessible
      accessibilityIgnoresInvertColors
      role="img"
      aria-label={t('pass.code')}>
      <QRCode
        value={encodePassCode(passToken)}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
      />
    </View>
  );
}
