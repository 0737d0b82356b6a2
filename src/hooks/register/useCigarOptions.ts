import {useMemo} from 'react';
import {
  buildCigarOptions,
  type CigarOption,
} from '../../domain/register/cigarOptions';
import {useTastings} from '../diary/useTastings';
import {useRegisterIndex} from './useRegisterIndex';

export function useCigarOptions(): CigarOption[] {
  const tastings = useTastings();
  const entries = useRegisterIndex();
  return useMemo(
    () => buildCigarOptions(tastings, entries),
    [tastings, entries],
  );
}
