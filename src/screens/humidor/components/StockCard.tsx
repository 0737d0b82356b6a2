import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {StockIndicator} from '../../../components/drawings/StockIndicator';
import type {InventoryItem} from '../../../domain/humidor/stock';
import {useToday} from '../../../hooks/app/useClock';
import {BoxStatusBadge} from './BoxStatusBadge';

interface StockCardProps {
  item: InventoryItem;
  /** An action below the indicator. */
  children?: ReactNode;
}

export function StockCard({item, children}: StockCardProps): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'stock'});
  const today = useToday();
  const {stock, totalCount} = item;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View
          accessible
          role="group"
          aria-label={t('summary', {stock, totalCount})}
          className="flex-row items-baseline gap-1.5">
          <AppText variant="display">{stock}</AppText>
          <AppText variant="caption">{t('ofTotal', {totalCount})}</AppText>
        </View>
        <BoxStatusBadge item={item} today={today} />
      </View>
      <StockIndicator size="large" stock={stock} totalCount={totalCount} />
      {children}
    </Card>
  );
}
