import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DisclosureHeading} from '../../../components/DisclosureHeading';
import {SearchField} from '../../../components/form/SearchField';
import {ListContent} from '../../../components/layout/ListContent';
import {SectionHeading} from '../../../components/SectionHeading';
import {NoResultsState} from '../../../components/states/NoResultsState';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {
  buildHumidorRows,
  searchInventory,
  type HumidorRow,
} from '../../../domain/humidor/humidorRows';
import type {InventoryItem} from '../../../domain/humidor/stock';
import {useToday} from '../../../hooks/app/useClock';
import {useRecordsLoadState} from '../../../hooks/records/useSync';
import {joinDetails} from '../../../i18n/formatting';
import {BoxListRow} from './BoxListRow';
import {HumidorShortcuts} from './HumidorShortcuts';
import {HumidorTotalsCard} from './HumidorTotalsCard';

export function BoxList({inventory}: {inventory: InventoryItem[]}): ReactNode {
  const {t} = useTranslation('humidor');
  const today = useToday();
  const {isOffline, refresh} = useRecordsLoadState();
  const [query, setQuery] = useState('');
  const [isFinishedExpanded, setIsFinishedExpanded] = useState(false);
  const rows = useMemo(
    () =>
      buildHumidorRows(searchInventory(inventory, query), isFinishedExpanded),
    [inventory, query, isFinishedExpanded],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    // A match in a collapsed section would look like no match.
    setIsFinishedExpanded(text !== '');
  }

  function renderRow({item: row}: {item: HumidorRow}): ReactElement {
    switch (row.type) {
      case 'line':
        return (
          <View className="pb-3">
            <SectionHeading
              title={row.line || t('list.noLine')}
              detail={joinDetails(
                t('list.boxCount', {count: row.boxCount}),
                t('list.cigarCount', {count: row.stock}),
              )}
            />
          </View>
        );
      case 'finishedHeading':
        return (
          <DisclosureHeading
            title={t('list.finished', {count: row.boxCount})}
            isExpanded={isFinishedExpanded}
            onToggle={() => setIsFinishedExpanded(!isFinishedExpanded)}
          />
        );
      default:
        return <BoxListRow row={row} today={today} />;
    }
  }

  return (
    <ListContent
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ItemSeparatorComponent={null}
      onRefresh={refresh}
      header={
        <>
          {isOffline && <OfflineBanner content="records" />}
          <SearchField
            label={t('search')}
            query={query}
            onChange={changeQuery}
          />
          {query === '' && <HumidorTotalsCard inventory={inventory} />}
          {query === '' && <HumidorShortcuts />}
        </>
      }
      ListEmptyComponent={
        <NoResultsState query={query} onClear={() => changeQuery('')} />
      }
    />
  );
}
