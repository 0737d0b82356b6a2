import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {VitolaIllustration} from '../../../components/drawings/VitolaIllustration';
import {HeroCard} from '../../../components/HeroCard';
import type {Suggestion} from '../../../domain/pairings/suggestions';
import {useIsNarrowWindow} from '../../../hooks/app/useIsNarrowWindow';
import {formatDate, joinDetails} from '../../../i18n/formatting';

// At this scale the longest vitola, 235 mm, fits inside the card on a 320 pt screen.
const SCREEN_WIDTH_MM = 310;

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** The coffee pairing. */
  children: ReactNode;
}

function useReasons(suggestion: Suggestion): string[] {
  const {t} = useTranslation('pairings', {keyPrefix: 'reasons'});
  const {item, isReady, vitola, smokingMinutes, strength} = suggestion;
  return [
    isReady
      ? t('ready')
      : t('notReady', {date: formatDate(item.box.readyOn, 'dayMonthYear')}),
    t(vitola ? 'smokingTime' : 'assumedSmokingTime', {minutes: smokingMinutes}),
    t(strength ?? 'unknown'),
  ];
}

export function FirstSuggestionCard({
  suggestion,
  children,
}: SuggestionCardProps): ReactNode {
  const {t} = useTranslation('pairings');
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  const reasons = useReasons(suggestion);
  const {box, stock} = suggestion.item;
  return (
    <HeroCard
      className="gap-2.5"
      onPress={() => navigation.navigate('BoxDetail', {boxId: box.id})}>
      <AppText variant="overline">{t('firstChoice', {count: stock})}</AppText>
      <AppText variant="title" numberOfLines={3}>
        {box.cigarName}
      </AppText>
      {suggestion.vitola && (
        <VitolaIllustration
          vitola={suggestion.vitola}
          pointsPerMm={width / SCREEN_WIDTH_MM}
        />
      )}
      <View className="flex-row flex-wrap gap-1.5 py-1">
        {reasons.map(reason => (
          <Badge key={reason} label={reason} />
        ))}
      </View>
      <Divider />
      {children}
    </HeroCard>
  );
}

export function SuggestionCard({
  suggestion,
  children,
}: SuggestionCardProps): ReactNode {
  const navigation = useNavigation();
  const reasons = useReasons(suggestion);
  const isNarrow = useIsNarrowWindow();
  const {box} = suggestion.item;
  return (
    <Card
      className="gap-2.5"
      onPress={() => navigation.navigate('BoxDetail', {boxId: box.id})}>
      <View>
        <View className="flex-row items-center gap-3">
          <AppText variant="heading" numberOfLines={3} className="flex-1">
            {box.cigarName}
          </AppText>
          {suggestion.vitola && !isNarrow && (
            <VitolaIllustration vitola={suggestion.vitola} pointsPerMm={0.5} />
          )}
        </View>
        <AppText variant="caption">{joinDetails(...reasons)}</AppText>
      </View>
      <Divider />
      {children}
    </Card>
  );
}
