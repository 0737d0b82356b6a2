import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {joinDetails} from '../../../i18n/formatting';
import type {CoffeePairings} from '../../../models/callables/coffeePairings';

interface CoffeeRowProps {
  query: UseQueryResult<CoffeePairings>;
  suggestionIndex: number;
}

export function CoffeeRow({query, suggestionIndex}: CoffeeRowProps): ReactNode {
  const {t} = useTranslation(['pairings', 'errors']);
  const coffee = query.data?.pairings[suggestionIndex];
  const providerName = query.data?.providerName;
  return (
    <View className="min-h-10 flex-row items-center gap-3">
      <Icon
        name="coffee"
        isFilled={coffee !== undefined}
        color={coffee ? 'textPrimary' : 'textSecondary'}
      />
      {coffee ? (
        <View className="flex-1">
          <AppText variant="bodyMedium">{coffee.name}</AppText>
          <AppText variant="caption">
            {joinDetails(
              coffee.preparation,
              t('coffee.credit', {providerName}),
            )}
          </AppText>
        </View>
      ) : (
        <AppText variant="caption" className="flex-1">
          {t(query.isError ? 'errors:coffeeUnavailable' : 'coffee.loading')}
        </AppText>
      )}
    </View>
  );
}
