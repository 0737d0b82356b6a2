import {useIsNarrowWindow} from './useIsNarrowWindow';

/** Returns a middle dot, or a line break where a line would wrap and end with the dot. */
export function useDetailSeparator(): string {
  return useIsNarrowWindow() ? '\n' : ' · ';
}
