import type {ReactNode} from 'react';

export function GatheringListScreen(): ReactNode {
  return null;
}
