import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {Lounge} from '../../../models/lounge';
import {DirectionsButton} from './DirectionsButton';

interface LoungeRowProps {
  lounge: Lounge;
  onPress: () => void;
}

export function LoungeRow({lounge, onPress}: LoungeRowProps): ReactNode {
  const {t} = useTranslation('lounges');
  const {city, name, hours, notes} = lounge;
  return (
    <View className="gap-2 py-4">
      <View className="flex-row items-start gap-3">
        <Pressable
          role="button"
          accessibilityHint={t('locateHint')}
          onPress={onPress}
          className="min-h-touch flex-1 justify-center gap-0.5 active:opacity-60">
          {city ? <AppText variant="overline">{city}</AppText> : null}
          <AppText variant="heading">{name}</AppText>
          {hours ? <AppText variant="captionMedium">{hours}</AppText> : null}
        </Pressable>
        <View className="pt-2.5">
          <DirectionsButton lounge={lounge} />
        </View>
      </View>
      {notes ? <AppText variant="caption">{notes}</AppText> : null}
    </View>
  );
}
