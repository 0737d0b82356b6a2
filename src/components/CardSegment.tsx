import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Divider} from './Divider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list. Give the list `ItemSeparatorComponent={null}`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactNode {
  // The negative margin overlaps the next row, because FlashList can leave a 1 px gap.
  return (
    <View
      className={`bg-surface px-4 ${isFirst ? 'rounded-t-card pt-1' : ''} ${isLast ? 'mb-3 rounded-b-card pb-1' : '-mb-0.5 pb-0.5'}`}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
