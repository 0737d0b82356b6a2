import type {ReactNode} from 'react';
import {View} from 'react-native';
import {formatDate} from '../i18n/formatting';
import type {CalendarDate} from '../models/fields';
import {AppText} from './AppText';

export function DateTile({date}: {date: number | CalendarDate}): ReactNode {
  return (
    <View className="min-w-14 items-center self-start rounded-field bg-surface-muted px-2 py-2">
      <AppText variant="overline">{formatDate(date, 'shortMonth')}</AppText>
      <AppText variant="title">{formatDate(date, 'day')}</AppText>
    </View>
  );
}
