import type {ReactNode} from 'react';

export function NextGatheringCard(): ReactNode {
  return null;
}
