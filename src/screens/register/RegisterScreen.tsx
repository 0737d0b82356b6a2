import type {ReactNode} from 'react';

export function RegisterScreen(): ReactNode {
  return null;
}
