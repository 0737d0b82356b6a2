import {useRef, useState} from 'react';
import {showErrorToast} from './toasts';

export interface Action<Arguments extends unknown[] = []> {
  /** Does nothing while an earlier call is running. Never rejects. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Wraps what a button does: it tracks the busy state, ignores a second press and reports a failure. */
export function useAction<Arguments extends unknown[]>(
  operation: (...actionArguments: Arguments) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): Action<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before React renders the new state.
  const isRunningRef = useRef(false);

  async function runOperation(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await operation(...actionArguments);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run: runOperation, isRunning};
}
