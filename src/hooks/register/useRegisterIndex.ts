import {useMemo} from 'react';
import {
  buildRegisterIndex,
  type RegisterEntry,
} from '../../domain/register/registerIndex';
import {useRegisterCigars} from './useRegisterCigars';

export function useRegisterIndex(): RegisterEntry[] {
  const {documents} = useRegisterCigars();
  return useMemo(() => buildRegisterIndex(documents), [documents]);
}
