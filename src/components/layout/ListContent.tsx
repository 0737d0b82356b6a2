import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useRef, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import {useContentInsets} from '../../hooks/app/useContentInsets';
import {useRefreshControl} from './useRefreshControl';

// By default FlashList holds its position, which hides a record added at the top.
const CONTENT_POSITION = {disabled: true};

function CardGap(): ReactNode {
  return <View className="h-3" />;
}

interface ListContentProps<T> extends Omit<FlashListProps<T>, 'onRefresh'> {
  /** Cards above the first item. */
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The virtualized list of cards inside a TabScreen or StackScreen. */
export function ListContent<T>({
  header,
  onRefresh,
  ...listProps
}: ListContentProps<T>): ReactNode {
  const contentInsets = useContentInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<T>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={contentInsets}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={CONTENT_POSITION}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={
        header ? <View className="gap-3 pb-3">{header}</View> : null
      }
      {...listProps}
    />
  );
}
