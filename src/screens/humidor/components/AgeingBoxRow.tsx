import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {DateTile} from '../../../components/DateTile';
import {ProgressBar} from '../../../components/ProgressBar';
import {calculateAgeingProgress} from '../../../domain/humidor/ageing';
import type {Box} from '../../../models/box';
import type {CalendarDate} from '../../../models/fields';
import {describeReadiness} from '../humidorText';
import {BoxCaption} from './BoxCaption';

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
      <View className="flex-1 gap-1.5">
        <View>
          <AppText variant="heading" numberOfLines={3}>
            {box.cigarName}
          </AppText>
          <BoxCaption
            text={describeReadiness(box, today)}
            location={box.location}
          />
        </View>
        <ProgressBar fraction={calculateAgeingProgress(box, today)} />
      </View>
    </Pressable>
  );
}
