import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {IconName} from '../../../components/icons';
import {EmptyState} from '../../../components/states/EmptyState';
import {RecordsFallback} from '../../../components/states/RecordsFallback';

interface NoBoxesStateProps {
  title: string;
  message: string;
  icon?: IconName;
  header?: ReactNode;
  skeletonHeights?: number[];
}

export function NoBoxesState({
  header,
  skeletonHeights,
  ...emptyStateProps
}: NoBoxesStateProps): ReactNode {
  const {t} = useTranslation('humidor');
  const navigation = useNavigation();
  return (
    <RecordsFallback subject={t('subject')} skeletonHeights={skeletonHeights}>
      {header}
      <EmptyState {...emptyStateProps}>
        <Button
          icon="add"
          label={t('addBox')}
          onPress={() => navigation.navigate('BoxForm')}
        />
      </EmptyState>
    </RecordsFallback>
  );
}
