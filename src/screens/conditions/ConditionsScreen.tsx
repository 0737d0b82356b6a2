import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/layout/StackScreen';
import {EmptyState} from '../../components/states/EmptyState';
import {ContentFallback} from '../../components/states/ContentFallback';
import {SAFE_RANGES} from '../../domain/conditions/safeRanges';
import {useRecords} from '../../hooks/records/useRecords';
import {useRecordsLoadState} from '../../hooks/records/useSync';
import {ReadingList} from './components/ReadingList';

export function ConditionsScreen(): ReactNode {
  const {t} = useTranslation('conditions');
  const navigation = useNavigation();
  const loadState = useRecordsLoadState();
  const readings = useRecords('readings');
  return (
    <StackScreen
      title={t('title')}
      footer={
        <Button
          label={t('addReading')}
          onPress={() => navigation.navigate('ReadingForm')}
        />
      }>
      {readings.length === 0 ? (
        <ContentFallback
          state={loadState}
          offlineContent="records"
          subject={t('subject')}
          skeletonHeights={[208, 208]}>
          <EmptyState
            icon="drop"
            title={t('emptyTitle')}
            message={t('emptyMessage', {replace: SAFE_RANGES})}
          />
        </ContentFallback>
      ) : (
        <ReadingList readings={readings} />
      )}
    </StackScreen>
  );
}
