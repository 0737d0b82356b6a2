import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {joinDetails} from '../../../i18n/formatting';
import type {Lounge} from '../../../models/lounge';
import {DirectionsButton} from './DirectionsButton';

interface LoungeRowProps {
  lounge: Lounge;
  onPress: () => void;
}

export function LoungeRow({lounge, onPress}: LoungeRowProps): ReactNode {
  const {t} = useTranslation('lounges');
  const details = joinDetails(lounge.city, lounge.hours);
  return (
    <View className="gap-1.5 py-3.5">
      <View className="flex-row items-start gap-3">
        <Pressable
          role="button"
          accessibilityHint={t('locateHint')}
          onPress={onPress}
          className="min-h-touch flex-1 justify-center active:opacity-60">
          <AppText variant="heading">{lounge.name}</AppText>
          {details ? <AppText variant="caption">{details}</AppText> : null}
        </Pressable>
        <DirectionsButton lounge={lounge} />
      </View>
      {lounge.notes ? (
        <AppText variant="caption" color="textPrimary">
          {lounge.notes}
        </AppText>
      ) : null}
    </View>
  );
}
