import {useMemo} from 'react';
import {
  buildProfileIndex,
  type ProfileIndex,
} from '../../domain/pairings/cigarProfile';
import {useRegisterCigars} from '../register/useRegisterCigars';

/** The index is empty until the register has loaded, so that no screen waits for it. */
export function useProfileIndex(): ProfileIndex {
  const {documents} = useRegisterCigars();
  return useMemo(() => buildProfileIndex(documents), [documents]);
}
