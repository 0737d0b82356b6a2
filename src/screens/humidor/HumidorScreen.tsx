import type {ReactNode} from 'react';

export function HumidorScreen(): ReactNode {
  return null;
}
