import {focusManager} from '@tanstack/react-query';
import {useState, useSyncExternalStore} from 'react';
import {useAction} from '../app/useAction';
import {useGateways} from '../app/useAppDependencies';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export function useCameraPermission(): {
  permission: CameraPermission;
  requestPermission: () => void;
} {
  const {scanner} = useGateways();
  const [isRefused, setIsRefused] = useState(false);
  // Staff may grant the permission in Settings and then return to the app.
  const isGranted = useSyncExternalStore(
    focusManager.subscribe,
    scanner.hasPermission,
  );
  const requestAction = useAction(async () =>
    setIsRefused(!(await scanner.requestPermission())),
  );
  const missingPermission = isRefused ? 'denied' : 'undetermined';
  return {
    permission: isGranted ? 'granted' : missingPermission,
    requestPermission: requestAction.run,
  };
}
