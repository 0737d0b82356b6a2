import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/states/Notice';
import {SyncMark} from '../../../components/SyncMark';
import {getShortCigarName} from '../../../domain/humidor/boxNames';
import type {InventoryItem} from '../../../domain/humidor/stock';
import {useDetailSeparator} from '../../../hooks/app/useDetailSeparator';
import {BoxCodeCard} from './BoxCodeCard';
import {StockCard} from './StockCard';

const LONG_NAME_LENGTH = 48;

export function BoxOverview({item}: {item: InventoryItem}): ReactNode {
  const {t} = useTranslation('humidor');
  const navigation = useNavigation();
  const {box, stock, isRecountNeeded} = item;
  const name = getShortCigarName(box);
  const separator = useDetailSeparator();
  const overline = [box.line, box.location].filter(Boolean).join(separator);
  return (
    <>
      <View>
        {overline ? (
          <AppText variant="overline" numberOfLines={3} className="mb-0.5">
            {overline}
          </AppText>
        ) : null}
        <AppText
          variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'display'}
          role="heading">
          {name}
        </AppText>
        <SyncMark collection="boxes" id={box.id} />
      </View>
      {isRecountNeeded && <Notice message={t('stock.recountNeeded')} />}
      <StockCard item={item}>
        {stock > 0 && (
          <Button
            isCompact
            variant="tonal"
            icon="edit"
            label={t('stock.logTasting')}
            onPress={() => navigation.navigate('TastingForm', {boxId: box.id})}
          />
        )}
      </StockCard>
      {box.boxCode !== '' && <BoxCodeCard boxCode={box.boxCode} />}
    </>
  );
}
