import type {ReactNode} from 'react';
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
  return (
    <ScrollView
      contentContainerStyle={[contentInsets, {gap: CARD_GAP, flexGrow: 1}]}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
