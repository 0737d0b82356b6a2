import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

interface ContentInsets {
  paddingTop: number;
  paddingBottom: number;
  paddingHorizontal: number;
}

export const ContentInsetsContext = createContext<ContentInsets | null>(null);

/** Returns the `contentContainerStyle` that keeps a list clear of the screen's bars. */
export function useContentInsets(): ContentInsets {
  return useRequiredContext(ContentInsetsContext, 'ContentInsetsContext');
}
