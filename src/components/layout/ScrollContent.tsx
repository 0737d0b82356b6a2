import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {CARD_GAP} from '../../constants/theme';
import {useContentInsets} from '../../hooks/app/useContentInsets';
import {useRefreshControl} from './useRefreshControl';

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling column of cards inside a TabScreen or StackScreen. */
export function ScrollContent({
  children,
  onRefresh,
}: ScrollContentProps): ReactNode {
  const contentInsets = useContentInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[contentInsets, {gap: CARD_GAP, flexGrow: 1}]}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
