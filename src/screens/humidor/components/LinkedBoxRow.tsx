import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {useInventoryItem} from '../../../hooks/humidor/useInventory';
import {joinDetails} from '../../../i18n/formatting';

/** A card that opens a tasting's box. Renders nothing if `boxId` is null or the box is deleted. */
export function LinkedBoxRow({boxId}: {boxId: string | null}): ReactNode {
  const {t} = useTranslation('humidor');
  const navigation = useNavigation();
  const item = useInventoryItem(boxId);
  if (!item) {
    return null;
  }
  const {box, stock} = item;
  return (
    <RowGroup>
      <ListRow
        icon="box"
        label={t('boxLink.label')}
        description={joinDetails(
          box.cigarName,
          t('stock.left', {count: stock}),
        )}
        onPress={() => navigation.navigate('BoxDetail', {boxId: box.id})}
      />
    </RowGroup>
  );
}
