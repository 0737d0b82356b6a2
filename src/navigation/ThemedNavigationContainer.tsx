import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTheme} from '../hooks/app/useTheme';

interface ThemedNavigationContainerProps {
  children: ReactNode;
  initialState?: InitialState;
}

export function ThemedNavigationContainer({
  children,
  initialState,
}: ThemedNavigationContainerProps): ReactNode {
  const {scheme, colors} = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      {children}
    </NavigationContainer>
  );
}
