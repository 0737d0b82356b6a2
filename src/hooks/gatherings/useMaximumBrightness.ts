import {useEffect} from 'react';
import {logWarning} from '../../services/logger';
import {useGateways} from '../app/useAppDependencies';
import {useIsScreenActive} from '../app/useIsScreenActive';

function logBrightnessError(error: unknown): void {
  logWarning('Could not set the screen brightness', error);
}

/** Keeps the screen at full brightness while the calling component is visible. */
export function useMaximumBrightness(): void {
  const {brightness} = useGateways();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    brightness.maximizeBrightness().catch(logBrightnessError);
    return () => {
      brightness.restoreBrightness().catch(logBrightnessError);
    };
  }, [brightness, isScreenActive]);
}
