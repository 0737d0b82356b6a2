import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchField} from '../../components/form/SearchField';
import {IconButton} from '../../components/IconButton';
import {ListContent} from '../../components/layout/ListContent';
import {TabScreen} from '../../components/layout/TabScreen';
import {SectionHeading} from '../../components/SectionHeading';
import {EmptyState} from '../../components/states/EmptyState';
import {ContentFallback} from '../../components/states/ContentFallback';
import {NoResultsState} from '../../components/states/NoResultsState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {isMonthHeading, type DiaryRow} from '../../domain/diary/diaryRows';
import {useDiaryRows} from '../../hooks/diary/useDiaryRows';
import {useTastings} from '../../hooks/diary/useTastings';
import {useRecordsLoadState} from '../../hooks/records/useSync';
import {formatDate} from '../../i18n/formatting';
import type {Tasting} from '../../models/tasting';
import {EntryButtons} from './components/EntryButtons';
import {TastingCard} from './components/TastingCard';
import {TastingDraftCards} from './components/TastingDraftCards';

function renderRow({item}: {item: DiaryRow}): ReactElement {
  return isMonthHeading(item) ? (
    <SectionHeading title={formatDate(item.monthStart, 'monthYear')} />
  ) : (
    <TastingCard tasting={item} />
  );
}

function EmptyDiary(): ReactNode {
  const {t} = useTranslation('diary');
  const loadState = useRecordsLoadState();
  return (
    <ContentFallback
      state={loadState}
      subject={t('subject')}
      offlineContent="records"
      header={
        <>
          {loadState.status !== 'ready' && <EntryButtons />}
          <TastingDraftCards />
        </>
      }>
      <EmptyState title={t('empty.title')} message={t('empty.message')}>
        <EntryButtons />
      </EmptyState>
    </ContentFallback>
  );
}

function TastingList({tastings}: {tastings: Tasting[]}): ReactNode {
  const {t} = useTranslation('diary');
  const loadState = useRecordsLoadState();
  const [query, setQuery] = useState('');
  const rows = useDiaryRows(tastings, query);

  return (
    <ListContent
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.id}
      getItemType={row => (isMonthHeading(row) ? 'month' : 'tasting')}
      onRefresh={loadState.refresh}
      header={
        <>
          {loadState.isOffline && <OfflineBanner content="records" />}
          <SearchField label={t('search')} query={query} onChange={setQuery} />
          {query === '' && (
            <>
              <EntryButtons />
              <TastingDraftCards />
            </>
          )}
        </>
      }
      ListEmptyComponent={
        <NoResultsState query={query} onClear={() => setQuery('')} />
      }
    />
  );
}

export function DiaryScreen(): ReactNode {
  const {t} = useTranslation('diary');
  const navigation = useNavigation();
  const tastings = useTastings();
  return (
    <TabScreen
      title={t('title')}
      actions={
        <IconButton
          icon="chart"
          variant="tonal"
          label={t('statistics.title')}
          onPress={() => navigation.navigate('DiaryStatistics')}
        />
      }>
      {tastings.length === 0 ? (
        <EmptyDiary />
      ) : (
        <TastingList tastings={tastings} />
      )}
    </TabScreen>
  );
}
