import {useNavigation} from '@react-navigation/native';
import {Fragment, useMemo, type ReactNode} from 'react';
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
import {useIsNarrowWindow} from '../../../hooks/app/useIsNarrowWindow';
import {useInventory} from '../../../hooks/humidor/useInventory';
import {useProfileIndex} from '../../../hooks/pairings/useProfileIndex';
import {joinDetails} from '../../../i18n/formatting';
import {useOpenTab} from '../../../navigation/useOpenTab';
import {formatTimeSpan} from '../../humidor/humidorText';
import {NoReadyBoxesCard} from './NoReadyBoxesCard';

const MAX_LISTED_BOX_COUNT = 3;
const POINTS_PER_MM = 0.46;

interface ReadyBoxRowProps {
  item: InventoryItem;
  vitola: Vitola | undefined;
}

function ReadyBoxRow({item, vitola}: ReadyBoxRowProps): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'readyCard'});
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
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
      className="flex-row items-center gap-3 active:opacity-60">
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={2}>
          {box.cigarName}
        </AppText>
        <AppText variant="caption">
          {joinDetails(ageText, t('stock', {count: stock}))}
        </AppText>
      </View>
      {vitola && !isNarrow && (
        <VitolaIllustration vitola={vitola} pointsPerMm={POINTS_PER_MM} />
      )}
    </Pressable>
  );
}

function ReadyBoxList({items}: {items: InventoryItem[]}): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'readyCard'});
  const openTab = useOpenTab();
  const profileIndex = useProfileIndex();
  const listedItems = items.slice(0, MAX_LISTED_BOX_COUNT);
  const unlistedCount = items.length - listedItems.length;
  return (
    <View
      role="group"
      aria-label={t('title')}
      className="rounded-card bg-surface px-4 pb-4">
      <Pressable
        role="button"
        onPress={() => openTab('Humidor')}
        className="-mb-1.5 min-h-touch flex-row items-center gap-1.5 pb-1.5 pt-2.5 active:opacity-60">
        <AppText variant="overline" className="flex-1">
          {t('title')}
        </AppText>
        {unlistedCount > 0 && (
          <AppText variant="caption">
            {t('more', {count: unlistedCount})}
          </AppText>
        )}
        <Icon name="chevronRight" size={16} />
      </Pressable>
      <View className="gap-2.5">
        {listedItems.map((item, index) => (
          <Fragment key={item.box.id}>
            {index > 0 && <Divider />}
            <ReadyBoxRow
              item={item}
              vitola={getCigarProfile(item.box, profileIndex).vitola}
            />
          </Fragment>
        ))}
      </View>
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
