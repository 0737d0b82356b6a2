import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardSegment} from '../../components/CardSegment';
import {EventCalendar} from '../../components/EventCalendar';
import {IconButton} from '../../components/IconButton';
import {ListContent} from '../../components/layout/ListContent';
import {StackScreen} from '../../components/layout/StackScreen';
import {SectionHeading} from '../../components/SectionHeading';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {
  findFirstBoxAfterMonth,
  listBoxesInMonth,
} from '../../domain/humidor/ageing';
import {useToday} from '../../hooks/app/useClock';
import {useAgeingSchedule} from '../../hooks/humidor/useAgeingSchedule';
import {useRecordsLoadState} from '../../hooks/records/useSync';
import {formatDate, joinDetails} from '../../i18n/formatting';
import {AgeingBoxRow} from './components/AgeingBoxRow';
import {NoBoxesState} from './components/NoBoxesState';

export function AgeingCalendarScreen(): ReactNode {
  const {t} = useTranslation('humidor', {keyPrefix: 'ageing'});
  const navigation = useNavigation();
  const today = useToday();
  const {isOffline, refresh} = useRecordsLoadState();
  const schedule = useAgeingSchedule();
  const [month, setMonth] = useState(today);
  const monthBoxes = listBoxesInMonth(schedule, month);
  const nextBox = findFirstBoxAfterMonth(schedule, month);
  const monthName = formatDate(month, 'monthYear');
  const isCurrentMonth = monthName === formatDate(today, 'monthYear');

  function openBox(boxId: string): void {
    navigation.navigate('BoxDetail', {boxId});
  }

  if (schedule.length === 0) {
    return (
      <StackScreen title={t('title')}>
        <NoBoxesState
          icon="calendar"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          skeletonHeights={[320, 104]}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('title')}
      action={
        !isCurrentMonth && (
          <IconButton
            icon="calendar"
            label={t('backToToday')}
            onPress={() => setMonth(today)}
          />
        )
      }
      footer={
        nextBox && (
          <Button
            variant="outlined"
            label={t('nextReadyDate', {
              month: formatDate(nextBox.readyOn, 'monthYear'),
            })}
            onPress={() => setMonth(nextBox.readyOn)}
          />
        )
      }>
      <ListContent
        data={monthBoxes}
        keyExtractor={box => box.id}
        ItemSeparatorComponent={null}
        onRefresh={refresh}
        header={
          <>
            {isOffline && <OfflineBanner content="records" />}
            <EventCalendar
              month={month}
              events={monthBoxes.map(box => ({
                id: box.id,
                date: box.readyOn,
                title: box.cigarName,
                description: joinDetails(box.boxCode, box.location),
              }))}
              onMonthChange={setMonth}
              onEventSelect={openBox}
            />
            {monthBoxes.length > 0 && (
              <SectionHeading
                title={
                  isCurrentMonth
                    ? t('thisMonth')
                    : t('otherMonth', {month: monthName})
                }
              />
            )}
          </>
        }
        renderItem={({item: box, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === monthBoxes.length - 1}>
            <AgeingBoxRow
              box={box}
              today={today}
              onPress={() => openBox(box.id)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          <Card>
            <AppText color="textSecondary" className="text-center">
              {t('emptyMonth', {month: monthName})}
            </AppText>
          </Card>
        }
      />
    </StackScreen>
  );
}
