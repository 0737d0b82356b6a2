import {t} from 'i18next';
import * as z from 'zod';

export const PASSWORD_MIN_LENGTH = 8;

export const passwordChangeFormSchema = z
  .object({
    currentPassword: z
      .string()
      .min(1, {error: () => t('account:password.currentRequired')}),
    newPassword: z.string().min(PASSWORD_MIN_LENGTH, {
      error: () =>
        t('account:password.lengthRule', {minLength: PASSWORD_MIN_LENGTH}),
    }),
    repeatedPassword: z.string(),
  })
  .refine(values => values.newPassword !== values.currentPassword, {
    path: ['newPassword'],
    error: () => t('account:password.unchanged'),
  })
  .refine(values => values.repeatedPassword === values.newPassword, {
    path: ['repeatedPassword'],
    error: () => t('account:password.mismatch'),
  });

export type PasswordChangeValues = z.infer<typeof passwordChangeFormSchema>;
