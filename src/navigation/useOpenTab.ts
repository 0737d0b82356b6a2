import {StackActions, useNavigation} from '@react-navigation/native';
import type {TabRoutes} from './routes';

/** Returns a function that closes the screens above the tabs and selects a tab. */
export function useOpenTab(): (tabName: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return tabName =>
    navigation.dispatch(
      StackActions.popTo('Main', {screen: 'Tabs', params: {screen: tabName}}),
    );
}
