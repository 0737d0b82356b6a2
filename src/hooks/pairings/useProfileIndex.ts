import {memoizeByIdentity} from '../../domain/memoizeByIdentity';
import {
  buildProfileIndex,
  type ProfileIndex,
} from '../../domain/pairings/cigarProfile';
import {useRegisterCigars} from '../register/useRegisterCigars';

const getProfileIndex = memoizeByIdentity(buildProfileIndex);

/** The index is empty until the register has loaded, so that no screen waits for it. */
export function useProfileIndex(): ProfileIndex {
  return getProfileIndex(useRegisterCigars().documents);
}
