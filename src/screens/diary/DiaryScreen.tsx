import {useNavigation} from '@react-navigation/native';
import {
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {SearchField} from '../../components/form/SearchField';
import {ListContent} from '../../components/layout/ListContent';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {TabScreen} from '../../components/layout/TabScreen';
import {SectionHeading} from '../../components/SectionHeading';
import {EmptyState} from '../../components/states/EmptyState';
import {LoadFallback} from '../../components/states/LoadFallback';
import {NoResultsState} from '../../components/states/NoResultsState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {
  buildDiaryRows,
  searchTastings,
  type DiaryRow,
} from '../../domain/diary/diaryRows';
import {useTastings} from '../../hooks/diary/useTastings';
import {useRecordsLoadState} from '../../hooks/records/useSync';
import {formatDate} from '../../i18n/formatting';
import type {Tasting} from '../../models/tasting';
import {TastingCard} from './components/TastingCard';

function renderRow({item}: {item: DiaryRow}): ReactElement {
  return item.type === 'month' ? (
    <SectionHeading title={formatDate(item.monthStart, 'monthYear')} />
  ) : (
    <TastingCard tasting={item.tasting} />
  );
}

function EntryButtons(): ReactNode {
  const {t} = useTranslation('diary');
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      icon="flash"
      label={t('quickEntry')}
      onPress={() => navigation.navigate('QuickEntry')}
    />
  );
}

function EmptyDiary(): ReactNode {
  const {t} = useTranslation('diary');
  const loadState = useRecordsLoadState();
  if (loadState.status !== 'ready') {
    return (
      <ScrollContent>
        <EntryButtons />
        <LoadFallback state={loadState} subject={t('subject')} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent onRefresh={loadState.refresh}>
      {loadState.isOffline && <OfflineBanner content="records" />}
      <EmptyState title={t('empty.title')} message={t('empty.message')}>
        <EntryButtons />
      </EmptyState>
    </ScrollContent>
  );
}

function TastingList({tastings}: {tastings: Tasting[]}): ReactNode {
  const {t} = useTranslation('diary');
  const loadState = useRecordsLoadState();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(
    () => buildDiaryRows(searchTastings(tastings, deferredQuery)),
    [tastings, deferredQuery],
  );

  return (
    <ListContent
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      onRefresh={loadState.refresh}
      header={
        <>
          {loadState.isOffline && <OfflineBanner content="records" />}
          <SearchField label={t('search')} query={query} onChange={setQuery} />
          <EntryButtons />
        </>
      }
      ListEmptyComponent={
        <NoResultsState query={deferredQuery} onClear={() => setQuery('')} />
      }
    />
  );
}

export function DiaryScreen(): ReactNode {
  const {t} = useTranslation('diary');
  const tastings = useTastings();
  return (
    <TabScreen title={t('title')}>
      {tastings.length === 0 ? (
        <EmptyDiary />
      ) : (
        <TastingList tastings={tastings} />
      )}
    </TabScreen>
  );
}
