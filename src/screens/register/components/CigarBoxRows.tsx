import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components/ListRow';
import {useCigarInventory} from '../../../hooks/humidor/useCigarInventory';
import {joinDetails} from '../../../i18n/formatting';

/** One row for each of the member's boxes of the cigar. Renders nothing if none is in stock. */
export function CigarBoxRows({cigarId}: {cigarId: string}): ReactNode {
  const {t} = useTranslation('register');
  const navigation = useNavigation();
  const items = useCigarInventory(cigarId);
  if (items.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {items.map(({box, stock}) => (
        <ListRow
          key={box.id}
          icon="box"
          label={t('detail.stock', {count: stock})}
          description={joinDetails(box.boxCode, box.location)}
          onPress={() => navigation.navigate('BoxDetail', {boxId: box.id})}
        />
      ))}
    </RowGroup>
  );
}
