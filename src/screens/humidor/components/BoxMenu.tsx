import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {ActionSheet} from '../../../components/overlays/ActionSheet';

interface BoxMenuProps {
  boxId: string;
  onDelete: () => void;
}

export function BoxMenu({boxId, onDelete}: BoxMenuProps): ReactNode {
  const {t} = useTranslation(['humidor', 'common']);
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more"
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('detail.actions')}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: 'edit',
            label: t('editBox'),
            onPress: () => navigation.navigate('BoxForm', {boxId}),
          },
          {
            icon: 'sync',
            label: t('stockForm.recount.title'),
            onPress: () =>
              navigation.navigate('StockForm', {boxId, operation: 'recount'}),
          },
          {icon: 'trash', label: t('deleteBox.confirm'), onPress: onDelete},
        ]}
      />
    </>
  );
}
