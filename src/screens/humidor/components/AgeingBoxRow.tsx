import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {DateTile} from '../../../components/DateTile';
import {ProgressBar} from '../../../components/ProgressBar';
import {calculateAgeingProgress} from '../../../domain/humidor/ageing';
import {joinDetails} from '../../../i18n/formatting';
import type {Box} from '../../../models/box';
import type {CalendarDate} from '../../../models/fields';
import {describeReadiness} from '../humidorText';

interface AgeingBoxRowProps {
  box: Box;
  today: CalendarDate;
  onPress: () => void;
}

export function AgeingBoxRow({
  box,
  today,
  onPress,
}: AgeingBoxRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 py-3 active:opacity-60">
      <DateTile date={box.readyOn} />
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={2}>
          {box.cigarName}
        </AppText>
        <AppText variant="caption" numberOfLines={2} className="mb-2">
          {joinDetails(describeReadiness(box, today), box.location)}
        </AppText>
        <ProgressBar fraction={calculateAgeingProgress(box, today)} />
      </View>
    </Pressable>
  );
}
