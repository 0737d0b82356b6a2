import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useAction} from '../../hooks/app/useAction';
import {useTheme} from '../../hooks/app/useTheme';

export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {colors} = useTheme();
  const refreshAction = useAction(async () => onRefresh?.());
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={refreshAction.isRunning}
      onRefresh={refreshAction.run}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
