import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {StackScreen} from '../../../components/layout/StackScreen';
import {EmptyState} from '../../../components/states/EmptyState';
import {useOpenTab} from '../../../navigation/useOpenTab';

export function MissingTastingScreen(): ReactNode {
  const {t} = useTranslation('diary', {keyPrefix: 'missing'});
  const openTab = useOpenTab();
  return (
    <StackScreen>
      <ScrollContent>
        <EmptyState icon="diary" title={t('title')} message={t('message')}>
          <Button
            variant="outlined"
            label={t('action')}
            onPress={() => openTab('Diary')}
          />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
