import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import type {InventoryItem} from '../../../domain/humidor/stock';
import type {StockOperation} from '../stockForm';

export function StockButtons({item}: {item: InventoryItem}): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'stockForm'});
  const navigation = useNavigation();

  function openStockForm(operation: StockOperation): void {
    navigation.navigate('StockForm', {boxId: item.box.id, operation});
  }

  // A negative balance would absorb part of an addition.
  if (item.isRecountNeeded) {
    return (
      <Button
        label={t('recount.title')}
        onPress={() => openStockForm('recount')}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('add.title')}
        onPress={() => openStockForm('add')}
      />
      <Button
        label={t('remove.title')}
        isDisabled={item.stock === 0}
        onPress={() => openStockForm('remove')}
      />
    </ButtonRow>
  );
}
