import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {GuillochePattern} from '../../../components/drawings/GuillochePattern';
import {HeroCard} from '../../../components/HeroCard';
import {calculateHumidorTotals} from '../../../domain/humidor/humidorRows';
import type {InventoryItem} from '../../../domain/humidor/stock';
import {useToday} from '../../../hooks/app/useClock';

const TOTAL_NAMES = ['cigarCount', 'boxCount', 'readyBoxCount'] as const;

export function HumidorTotalsCard({
  inventory,
}: {
  inventory: InventoryItem[];
}): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'totals'});
  const totals = calculateHumidorTotals(inventory, useToday());
  return (
    <HeroCard
      decoration={
        <View className="absolute inset-y-0 left-[62%] justify-center">
          <GuillochePattern size={250} />
        </View>
      }>
      {/* Yoga resolves a percentage minimum against the row's parent, so the row has no padding. */}
      <View className="flex-row flex-wrap gap-y-2">
        {TOTAL_NAMES.map(name => (
          <View key={name} accessible className="min-w-[31%] pr-3">
            <AppText variant="display">{totals[name]}</AppText>
            <AppText variant="overline" maxFontSizeMultiplier={1.5}>
              {t(name, {count: totals[name]})}
            </AppText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}
