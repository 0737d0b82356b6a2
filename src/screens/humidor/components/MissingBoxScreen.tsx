import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {StackScreen} from '../../../components/layout/StackScreen';
import {EmptyState} from '../../../components/states/EmptyState';
import {ContentFallback} from '../../../components/states/ContentFallback';
import {useRecordsLoadState} from '../../../hooks/records/useSync';
import {useOpenTab} from '../../../navigation/useOpenTab';

export function MissingBoxScreen(): ReactNode {
  const {t} = useTranslation('humidor');
  const openTab = useOpenTab();
  const loadState = useRecordsLoadState();
  return (
    <StackScreen>
      <ContentFallback
        state={loadState}
        offlineContent="records"
        subject={t('subject')}>
        <EmptyState
          icon="box"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}>
          <Button
            variant="outlined"
            label={t('detail.openHumidor')}
            onPress={() => openTab('Humidor')}
          />
        </EmptyState>
      </ContentFallback>
    </StackScreen>
  );
}
