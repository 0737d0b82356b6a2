import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {useTheme} from '../../hooks/app/useTheme';

/** Matches the status bar to the nearest ThemeScope while its screen is focused. */
export function ScreenStatusBar(): ReactNode {
  const {scheme} = useTheme();
  return useIsFocused() ? (
    <StatusBar
      barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
    />
  ) : null;
}
