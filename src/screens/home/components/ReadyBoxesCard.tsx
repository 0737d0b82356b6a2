import type {ReactNode} from 'react';

export function ReadyBoxesCard(): ReactNode {
  return null;
}
