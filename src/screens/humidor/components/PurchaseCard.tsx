import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {formatDate} from '../../../i18n/formatting';
import type {Box} from '../../../models/box';

function Detail({label, value}: {label: string; value: string}): ReactNode {
  return (
    <View accessible className="min-w-[49%] pr-3">
      <AppText variant="overline">{label}</AppText>
      <AppText variant="bodyMedium">{value}</AppText>
    </View>
  );
}

interface PurchaseCardProps {
  box: Box;
  purchasedCount: number | undefined;
}

export function PurchaseCard({
  box,
  purchasedCount = box.quantity,
}: PurchaseCardProps): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'detail'});
  const {purchasedOn, readyOn, price} = box;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-y-3">
        <Detail
          label={t('purchased')}
          value={formatDate(purchasedOn, 'dayMonthYear')}
        />
        <Detail
          label={t('readyOn')}
          value={formatDate(readyOn, 'dayMonthYear')}
        />
        {price !== null && (
          <>
            <Detail label={t('price')} value={t('amount', {amount: price})} />
            <Detail
              label={t('unitPrice')}
              value={t('amount', {amount: price / purchasedCount})}
            />
          </>
        )}
      </View>
    </Card>
  );
}
