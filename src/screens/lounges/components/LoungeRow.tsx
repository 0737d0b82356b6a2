import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {buildDirectionsUrl} from '../../../domain/lounges/directionsUrl';
import {useOpenUrl} from '../../../hooks/app/useOpenUrl';
import {joinDetails} from '../../../i18n/formatting';
import type {Lounge} from '../../../models/lounge';

interface LoungeRowProps {
  lounge: Lounge;
  onPress: () => void;
}

export function LoungeRow({lounge, onPress}: LoungeRowProps): ReactNode {
  const {t} = useTranslation('lounges');
  const openUrl = useOpenUrl(t('directionsFailed'));
  const details = joinDetails(lounge.city, lounge.hours);
  return (
    <View className="gap-2 py-3">
      <View className="flex-row flex-wrap items-start gap-x-3 gap-y-2">
        <Pressable
          role="button"
          accessibilityHint={t('locateHint')}
          onPress={onPress}
          className="min-h-touch grow basis-32 justify-center active:opacity-60">
          <AppText variant="heading">{lounge.name}</AppText>
          {details ? <AppText variant="caption">{details}</AppText> : null}
        </Pressable>
        <Button
          isCompact
          variant="outlined"
          icon="directions"
          label={t('directions')}
          accessibilityLabel={t('directionsTo', {name: lounge.name})}
          onPress={() => openUrl(buildDirectionsUrl(lounge, Platform.OS))}
        />
      </View>
      {lounge.notes ? (
        <AppText variant="caption" color="textPrimary">
          {lounge.notes}
        </AppText>
      ) : null}
    </View>
  );
}
