import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export type RequestConfirmation = (
  request: ConfirmationRequest,
) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(
  null,
);

/** Returns a function that opens the confirmation sheet and resolves to the member's answer. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
