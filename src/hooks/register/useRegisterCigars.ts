import {
  registerCigarSource,
  type RegisterCigar,
} from '../../models/registerCigar';
import {useDocuments, type DocumentsState} from '../content/useDocuments';

export function useRegisterCigars(): DocumentsState<RegisterCigar> {
  return useDocuments(registerCigarSource);
}

export function useRegisterCigar(
  id: string | null | undefined,
): RegisterCigar | undefined {
  return useRegisterCigars().documents.find(cigar => cigar.id === id);
}
