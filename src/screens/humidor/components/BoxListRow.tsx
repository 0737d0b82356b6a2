import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardSegment} from '../../../components/CardSegment';
import {StockIndicator} from '../../../components/drawings/StockIndicator';
import {SyncMark} from '../../../components/SyncMark';
import {findBoxingDay} from '../../../domain/humidor/ageing';
import {getShortCigarName} from '../../../domain/humidor/boxNames';
import type {BoxRow} from '../../../domain/humidor/humidorRows';
import {formatDate} from '../../../i18n/formatting';
import type {CalendarDate} from '../../../models/fields';
import {BoxCaption} from './BoxCaption';
import {BoxStatusBadge} from './BoxStatusBadge';

interface BoxListRowProps {
  row: BoxRow;
  today: CalendarDate;
}

export function BoxListRow({row, today}: BoxListRowProps): ReactNode {
  const {t} = useTranslation('humidor');
  const navigation = useNavigation();
  const {box, stock, totalCount} = row.item;
  const boxingDay = findBoxingDay(box);
  const dateText = t(boxingDay ? 'list.boxed' : 'list.purchased', {
    date: formatDate(boxingDay ?? box.purchasedOn, 'shortMonthYear'),
  });
  const isFinished = row.type === 'finishedBox';

  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('BoxDetail', {boxId: box.id})}
        className="gap-2 py-3 active:opacity-60">
        <View>
          <View className="flex-row flex-wrap items-start gap-x-3">
            <AppText
              variant="heading"
              numberOfLines={3}
              className="min-w-[52%] flex-1">
              {isFinished ? box.cigarName : getShortCigarName(box)}
            </AppText>
            {!isFinished && <BoxStatusBadge item={row.item} today={today} />}
          </View>
          <BoxCaption text={dateText} location={box.location} />
        </View>
        {!isFinished && (
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <StockIndicator stock={stock} totalCount={totalCount} />
            </View>
            <AppText variant="label" className="min-w-12 text-right">
              {t('stock.left', {count: stock})}
            </AppText>
          </View>
        )}
        <SyncMark collection="boxes" id={box.id} />
      </Pressable>
    </CardSegment>
  );
}
