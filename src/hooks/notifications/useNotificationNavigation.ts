import {
  StackActions,
  useNavigation,
  type Route,
} from '@react-navigation/native';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {useEffect} from 'react';
import {useGateways} from '../app/useAppDependencies';

/** Opens the screen of a pressed notification. */
export function useNotificationNavigation(
  currentRoute: Route<string> | undefined,
): void {
  const {notifications} = useGateways();
  const navigation = useNavigation();

  useEffect(() => {
    if (!currentRoute) {
      return undefined;
    }
    return notifications.onPress(({name, params}) => {
      const isOpen =
        currentRoute.name === name && isEqual(currentRoute.params, params);
      if (!isOpen) {
        // navigate() would reuse a screen of the same name, with the text typed into it.
        navigation.dispatch(StackActions.push(name, params));
      }
    });
  }, [notifications, navigation, currentRoute]);
}
