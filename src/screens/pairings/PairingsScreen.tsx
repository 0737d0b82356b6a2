import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {
  buildCoffeeRequest,
  suggestCigars,
  type PairingCriteria,
} from '../../domain/pairings/suggestions';
import {useToday} from '../../hooks/app/useClock';
import {useIsOnline} from '../../hooks/app/useIsOnline';
import {useInventory} from '../../hooks/humidor/useInventory';
import {useCoffeePairings} from '../../hooks/pairings/useCoffeePairings';
import {useProfileIndex} from '../../hooks/pairings/useProfileIndex';
import {NoBoxesState} from '../humidor/components/NoBoxesState';
import {CoffeeRow} from './components/CoffeeRow';
import {CriteriaSheet} from './components/CriteriaSheet';
import {CriteriaSummary} from './components/CriteriaSummary';
import {
  FirstSuggestionCard,
  SuggestionCard,
} from './components/SuggestionCards';

const DEFAULT_CRITERIA: PairingCriteria = {
  timeOfDay: 'evening',
  plannedMinutes: 60,
  strength: 'medium',
};

export function PairingsScreen(): ReactNode {
  const {t} = useTranslation('pairings');
  const today = useToday();
  const isOnline = useIsOnline();
  const inventory = useInventory();
  const profileIndex = useProfileIndex();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suggestions = useMemo(
    () => suggestCigars(inventory, profileIndex, criteria, today),
    [inventory, profileIndex, criteria, today],
  );
  const coffeeQuery = useCoffeePairings(
    buildCoffeeRequest(suggestions, criteria.timeOfDay),
    suggestions.length > 0 && !isSheetOpen,
  );

  if (suggestions.length === 0) {
    return (
      <StackScreen title={t('title')}>
        <NoBoxesState
          icon="coffee"
          title={t('empty.title')}
          message={t('empty.message')}
          skeletonHeights={[240, 120, 120]}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('title')}
      footer={
        <Button
          variant="outlined"
          label={t(`change.${criteria.timeOfDay}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      }>
      <ScrollContent onRefresh={() => coffeeQuery.refetch()}>
        {!isOnline && <OfflineBanner />}
        <CriteriaSummary
          criteria={criteria}
          onPress={() => setIsSheetOpen(true)}
        />
        {suggestions.map((suggestion, index) => {
          const CardComponent =
            index === 0 ? FirstSuggestionCard : SuggestionCard;
          return (
            <CardComponent key={suggestion.item.box.id} suggestion={suggestion}>
              <CoffeeRow query={coffeeQuery} suggestionIndex={index} />
            </CardComponent>
          );
        })}
        {isOnline && coffeeQuery.isLoadingError && (
          <Button
            variant="text"
            label={t('coffee.retry')}
            onPress={() => coffeeQuery.refetch()}
          />
        )}
      </ScrollContent>
      <CriteriaSheet
        isOpen={isSheetOpen}
        criteria={criteria}
        onChange={setCriteria}
        onClose={() => setIsSheetOpen(false)}
      />
    </StackScreen>
  );
}
