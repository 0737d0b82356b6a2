import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {TabScreen} from '../../components/layout/TabScreen';
import {useInventory} from '../../hooks/humidor/useInventory';
import {BoxList} from './components/BoxList';
import {HumidorShortcuts} from './components/HumidorShortcuts';
import {NoBoxesState} from './components/NoBoxesState';

export function HumidorScreen(): ReactNode {
  const {t} = useTranslation('humidor');
  const navigation = useNavigation();
  const inventory = useInventory();
  return (
    <TabScreen
      title={t('title')}
      actions={
        <IconButton
          icon="add"
          variant="tonal"
          label={t('addBox')}
          onPress={() => navigation.navigate('BoxForm')}
        />
      }>
      {inventory.length === 0 ? (
        <NoBoxesState
          title={t('empty.title')}
          message={t('empty.message')}
          footer={<HumidorShortcuts />}
        />
      ) : (
        <BoxList inventory={inventory} />
      )}
    </TabScreen>
  );
}
