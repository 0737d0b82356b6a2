import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {AvatarButton} from '../../components/AvatarButton';
import {Button} from '../../components/Button';
import {CaptionButton} from '../../components/CaptionButton';
import {SearchField} from '../../components/form/SearchField';
import {ListContent} from '../../components/layout/ListContent';
import {TabScreen} from '../../components/layout/TabScreen';
import {EmptyState} from '../../components/states/EmptyState';
import {ContentFallback} from '../../components/states/ContentFallback';
import {NoResultsState} from '../../components/states/NoResultsState';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {
  EMPTY_FILTERS,
  filterRegister,
  hasSelectedFilters,
  listFacetValues,
  type RegisterFilters,
} from '../../domain/register/registerFilters';
import {useAction} from '../../hooks/app/useAction';
import type {LoadState} from '../../hooks/content/loadState';
import {useCigarMarks} from '../../hooks/register/useCigarMarks';
import {useRegisterCigars} from '../../hooks/register/useRegisterCigars';
import {useRegisterIndex} from '../../hooks/register/useRegisterIndex';
import {RegisterFilterBar} from './components/RegisterFilterBar';
import {RegisterRow} from './components/RegisterRow';
import {SourcesButton} from './components/SourcesButton';

function NoMatches({
  filters,
  onClear,
}: {
  filters: RegisterFilters;
  onClear: () => void;
}): ReactNode {
  const {t} = useTranslation('register');
  const query = filters.query.trim();
  if (!hasSelectedFilters(filters)) {
    return <NoResultsState query={query} onClear={onClear} />;
  }
  return (
    <EmptyState
      icon="filter"
      title={t('noMatches.title')}
      message={
        query ? t('noMatches.withQuery', {query}) : t('noMatches.message')
      }>
      <Button
        variant="outlined"
        label={t('noMatches.action')}
        onPress={onClear}
      />
    </EmptyState>
  );
}

function RegisterList({loadState}: {loadState: LoadState}): ReactNode {
  const {t} = useTranslation('register');
  const entries = useRegisterIndex();
  const marks = useCigarMarks();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const matches = useMemo(
    () => filterRegister(entries, filters, marks),
    [entries, filters, marks],
  );

  return (
    <ListContent
      data={matches}
      keyExtractor={entry => entry.cigar.id}
      renderItem={({item, index}) => (
        <RegisterRow
          entry={item}
          mark={marks.get(item.cigar.id)}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
        />
      )}
      ItemSeparatorComponent={null}
      onRefresh={loadState.refresh}
      ListHeaderComponent={
        <View className="gap-2">
          {loadState.isOffline && <OfflineBanner />}
          <SearchField
            label={t('search')}
            query={filters.query}
            onChange={query => setFilters({...filters, query})}
          />
          <View>
            <RegisterFilterBar
              filters={filters}
              listValues={facetName =>
                listFacetValues(facetName, entries, filters, marks)
              }
              onChange={setFilters}
            />
            <View className="flex-row flex-wrap items-center gap-x-4">
              <AppText
                variant="overline"
                accessibilityLiveRegion="polite"
                className="grow">
                {t('resultCount', {count: matches.length})}
              </AppText>
              {hasSelectedFilters(filters) ? (
                <CaptionButton
                  label={t('filters.clear')}
                  onPress={() =>
                    setFilters({...EMPTY_FILTERS, query: filters.query})
                  }
                />
              ) : (
                <SourcesButton />
              )}
            </View>
          </View>
        </View>
      }
      ListEmptyComponent={
        <NoMatches
          filters={filters}
          onClear={() => setFilters(EMPTY_FILTERS)}
        />
      }
    />
  );
}

function EmptyRegister({loadState}: {loadState: LoadState}): ReactNode {
  const {t} = useTranslation('register');
  const refreshAction = useAction(loadState.refresh);
  return (
    <ContentFallback state={loadState} subject={t('subject')}>
      <EmptyState title={t('empty.title')} message={t('empty.message')}>
        <Button
          variant="outlined"
          label={t('empty.action')}
          onPress={refreshAction.run}
          isBusy={refreshAction.isRunning}
        />
      </EmptyState>
    </ContentFallback>
  );
}

export function RegisterScreen(): ReactNode {
  const {t} = useTranslation('register');
  const register = useRegisterCigars();
  return (
    <TabScreen title={t('title')} actions={<AvatarButton />}>
      {register.documents.length > 0 ? (
        <RegisterList loadState={register} />
      ) : (
        <EmptyRegister loadState={register} />
      )}
    </TabScreen>
  );
}
