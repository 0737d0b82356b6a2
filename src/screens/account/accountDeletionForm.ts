import {t} from 'i18next';
import * as z from 'zod';
import {DELETION_CONFIRMATION} from '../../models/callables/account';

export const accountDeletionFormSchema = z.object({
  // Accepting a keyboard suggestion appends a space.
  confirmation: z
    .string()
    .trim()
    .pipe(
      z.literal(DELETION_CONFIRMATION, {
        error: () =>
          t('account:deletion.confirmationInvalid', {
            word: DELETION_CONFIRMATION,
          }),
      }),
    ),
});
