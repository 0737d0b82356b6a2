import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Divider} from '../../../components/Divider';
import {VitolaIllustration} from '../../../components/drawings/VitolaIllustration';
import {Icon} from '../../../components/Icon';
import {findBoxingDay, listReadyItems} from '../../../domain/humidor/ageing';
import type {InventoryItem} from '../../../domain/humidor/stock';
import {getCigarProfile} from '../../../domain/pairings/cigarProfile';
import type {Vitola} from '../../../domain/vitolas';
import {useToday} from '../../../hooks/app/useClock';
import {useInventory} from '../../../hooks/humidor/useInventory';
import {useProfileIndex} from '../../../hooks/pairings/useProfileIndex';
import {joinDetails} from '../../../i18n/formatting';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {formatTimeSpan} from '../../humidor/humidorText';
import {NoReadyBoxesCard} from './NoReadyBoxesCard';

const LISTED_BOX_COUNT = 3;

interface ReadyBoxRowProps {
  item: InventoryItem;
  vitola: Vitola | undefined;
}

function ReadyBoxRow({item, vitola}: ReadyBoxRowProps): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'readyCard'});
  const navigation = useNavigation();
  const today = useToday();
  const {box, stock} = item;
  const ageingStart = findBoxingDay(box) ?? box.purchasedOn;
  const ageText =
    ageingStart < today
      ? t('aged', {timeSpan: formatTimeSpan(ageingStart, today)})
      : null;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('BoxDetail', {boxId: box.id})}
      className="py-2 active:opacity-60">
      <View className="flex-row items-center gap-3">
        <AppText variant="heading" numberOfLines={2} className="flex-1">
          {box.cigarName}
        </AppText>
        {vitola && <VitolaIllustration vitola={vitola} pointsPerMm={0.46} />}
      </View>
      <AppText variant="caption">
        {joinDetails(ageText, t('stock', {count: stock}))}
      </AppText>
    </Pressable>
  );
}

function ReadyBoxList({items}: {items: InventoryItem[]}): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'readyCard'});
  const openTab = useOpenTab();
  const profileIndex = useProfileIndex();
  const unlistedCount = items.length - LISTED_BOX_COUNT;
  return (
    <View
      role="group"
      aria-label={t('title')}
      className="rounded-card bg-surface px-4 pb-1.5 pt-4">
      <AppText variant="overline" role="heading">
        {t('title')}
      </AppText>
      {items.slice(0, LISTED_BOX_COUNT).map((item, index) => (
        <View key={item.box.id}>
          {index > 0 && <Divider />}
          <ReadyBoxRow
            item={item}
            vitola={getCigarProfile(item.box, profileIndex).vitola}
          />
        </View>
      ))}
      {unlistedCount > 0 && (
        <Pressable
          role="button"
          onPress={() => openTab('Humidor')}
          className="min-h-touch flex-row items-center gap-3 border-t border-surface-muted active:opacity-60">
          <AppText variant="captionMedium" className="flex-1">
            {t('more', {count: unlistedCount})}
          </AppText>
          <Icon name="chevronRight" size={16} />
        </Pressable>
      )}
    </View>
  );
}

export function ReadyBoxesCard(): ReactNode {
  const today = useToday();
  const inventory = useInventory();
  const readyItems = useMemo(
    () => listReadyItems(inventory, today),
    [inventory, today],
  );
  return readyItems.length === 0 ? (
    <NoReadyBoxesCard />
  ) : (
    <ReadyBoxList items={readyItems} />
  );
}
