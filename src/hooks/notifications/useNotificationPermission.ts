import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {NotificationPermission} from '../../gateways/NotificationGateway';
import {showErrorToast} from '../app/toasts';
import {useGateways} from '../app/useAppDependencies';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

// The member can change these values in the system settings, so each foreground rereads them.
const SYSTEM_SETTING_OPTIONS = {
  networkMode: 'always',
  staleTime: 0,
  refetchOnWindowFocus: true,
} as const;

interface PermissionControls {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt unless the member has already answered it. */
  requestPermission: () => void;
  isRequesting: boolean;
}

export function useNotificationPermission(): PermissionControls {
  const {notifications} = useGateways();
  const queryClient = useQueryClient();
  const {data: permission} = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    ...SYSTEM_SETTING_OPTIONS,
  });
  const {mutate, isPending} = useMutation({
    scope: {id: 'notificationPermission'},
    mutationFn: () => notifications.requestPermission(),
    onSuccess: result => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
    onError: error => showErrorToast(error),
  });
  return {permission, requestPermission: mutate, isRequesting: isPending};
}

export function useIsBackgroundFetchDisabled(): boolean {
  const {backgroundFetch} = useGateways();
  const {data: isAvailable} = useQuery({
    queryKey: ['isBackgroundFetchAvailable'],
    queryFn: () => backgroundFetch.isAvailable(),
    ...SYSTEM_SETTING_OPTIONS,
  });
  return isAvailable === false;
}
