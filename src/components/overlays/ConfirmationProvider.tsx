import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ConfirmationContext,
  type Choice,
  type ChoiceRequest,
  type RequestChoice,
} from '../../hooks/app/useConfirmation';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Sheet} from './Sheet';

interface Confirmation extends ChoiceRequest {
  sequenceNumber: number;
  isOpen: boolean;
  resolve: (choice: Choice) => void;
}

export function ConfirmationProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation>();

  const requestChoice = useCallback<RequestChoice>(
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

  // A request that is replaced before its answer would leave its caller busy forever.
  const resolveRequest = confirmation?.resolve;
  useEffect(() => () => resolveRequest?.('cancel'), [resolveRequest]);

  function submitAnswer(choice: Choice): void {
    if (confirmation) {
      confirmation.resolve(choice);
      // The text stays while the sheet slides away.
      setConfirmation({...confirmation, isOpen: false});
    }
  }

  return (
    <ConfirmationContext value={requestChoice}>
      {children}
      {confirmation && (
        <Sheet
          key={confirmation.sequenceNumber}
          isOpen={confirmation.isOpen}
          title={confirmation.title}
          onClose={() => submitAnswer('cancel')}>
          <AppText color="textSecondary" className="pb-2">
            {confirmation.message}
          </AppText>
          <Button
            label={confirmation.confirmLabel}
            onPress={() => submitAnswer('confirm')}
          />
          {confirmation.alternativeLabel ? (
            <Button
              variant="outlined"
              label={confirmation.alternativeLabel}
              onPress={() => submitAnswer('alternative')}
            />
          ) : null}
          <Button
            variant="tonal"
            label={confirmation.cancelLabel ?? t('actions.cancel')}
            onPress={() => submitAnswer('cancel')}
          />
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
