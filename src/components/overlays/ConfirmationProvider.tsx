import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ConfirmationContext,
  type ConfirmationRequest,
  type RequestConfirmation,
} from '../../hooks/app/useConfirmation';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Sheet} from './Sheet';

interface Confirmation extends ConfirmationRequest {
  sequenceNumber: number;
  isOpen: boolean;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmationProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation>();

  const requestConfirmation = useCallback<RequestConfirmation>(
    request =>
      new Promise(resolve => {
        setConfirmation(previous => ({
          ...request,
          resolve,
          isOpen: true,
          sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
        }));
      }),
    [],
  );

  function submitAnswer(isConfirmed: boolean): void {
    if (confirmation) {
      confirmation.resolve(isConfirmed);
      // The text stays while the sheet slides away.
      setConfirmation({...confirmation, isOpen: false});
    }
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Sheet
          key={confirmation.sequenceNumber}
          isOpen={confirmation.isOpen}
          title={confirmation.title}
          onClose={() => submitAnswer(false)}>
          <AppText color="textSecondary" className="pb-2">
            {confirmation.message}
          </AppText>
          <Button
            label={confirmation.confirmLabel}
            onPress={() => submitAnswer(true)}
          />
          <Button
            variant="tonal"
            label={confirmation.cancelLabel ?? t('actions.cancel')}
            onPress={() => submitAnswer(false)}
          />
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
