import {
  NavigationContainerRefContext,
  type Route,
} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';

/** Returns the focused route to a component outside the navigators, or undefined until they mount. */
export function useCurrentRoute(): Route<string> | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [route, setRoute] = useState<Route<string>>();

  useEffect(() => {
    function updateRoute(): void {
      setRoute(container?.getCurrentRoute());
    }
    updateRoute();
    return container?.addListener('state', updateRoute);
  }, [container]);

  return route;
}
