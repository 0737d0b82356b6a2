import {createContext, useCallback} from 'react';
import {useRequiredContext} from './useRequiredContext';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface ChoiceRequest extends ConfirmationRequest {
  /** Adds a second way to proceed. */
  alternativeLabel?: string;
}

/** Dismissing the sheet gives `cancel`. */
export type Choice = 'confirm' | 'alternative' | 'cancel';

export type RequestChoice = (request: ChoiceRequest) => Promise<Choice>;

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestChoice | null>(null);

/** Returns a function that opens the confirmation sheet and resolves to the pressed button. */
export function useChoice(): RequestChoice {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

/** Returns a function that opens the confirmation sheet and resolves to whether the member confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestChoice = useChoice();
  return useCallback(
    async request => (await requestChoice(request)) === 'confirm',
    [requestChoice],
  );
}
