import type {ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

// Three columns fit a 320 pt phone.
const MIN_COLUMN_WIDTH = 88;

interface MarkdownTableProps {
  columnCount: number;
  children: ReactNode;
}

/** Fills the page, and scrolls sideways if its columns need more. */
export function MarkdownTable({
  columnCount,
  children,
}: MarkdownTableProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  const width = columnCount * MIN_COLUMN_WIDTH * fontScale;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerStyle={{width, flexGrow: 1}}>
      <View className="flex-1 pb-1">{children}</View>
    </ScrollView>
  );
}
