import {memoizeByIdentity} from '../../domain/memoizeByIdentity';
import {
  buildRegisterIndex,
  type RegisterEntry,
} from '../../domain/register/registerIndex';
import {useRegisterCigars} from './useRegisterCigars';

const getRegisterIndex = memoizeByIdentity(buildRegisterIndex);

export function useRegisterIndex(): RegisterEntry[] {
  return getRegisterIndex(useRegisterCigars().documents);
}
