import {showToast} from './toasts';
import {useAction} from './useAction';
import {useGateways} from './useAppDependencies';

/** Returns a function that opens a URL in another app, and shows `failureMessage` if none accepts it. */
export function useOpenUrl(
  failureMessage: string,
): (url: string) => Promise<void> {
  const {links} = useGateways();
  return useAction(
    (url: string) => links.openUrl(url),
    () => showToast(failureMessage, 'error'),
  ).run;
}
