import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {IconName} from '../../../components/icons';
import {EmptyState} from '../../../components/states/EmptyState';
import {ContentFallback} from '../../../components/states/ContentFallback';
import {useRecordsLoadState} from '../../../hooks/records/useSync';

interface NoBoxesStateProps {
  title: string;
  message: string;
  icon?: IconName;
  footer?: ReactNode;
  skeletonHeights?: number[];
}

export function NoBoxesState({
  footer,
  skeletonHeights,
  ...emptyStateProps
}: NoBoxesStateProps): ReactNode {
  const {t} = useTranslation('humidor');
  const navigation = useNavigation();
  const loadState = useRecordsLoadState();
  return (
    <ContentFallback
      state={loadState}
      offlineContent="records"
      subject={t('subject')}
      skeletonHeights={skeletonHeights}>
      <EmptyState {...emptyStateProps}>
        <Button
          icon="add"
          label={t('addBox')}
          onPress={() => navigation.navigate('BoxForm')}
        />
      </EmptyState>
      {footer}
    </ContentFallback>
  );
}
