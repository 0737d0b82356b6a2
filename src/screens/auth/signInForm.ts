import {t} from 'i18next';
import * as z from 'zod';

export const signInFormSchema = z.object({
  username: z
    .string()
    .trim()
    .min(1, {error: () => t('auth:signIn.usernameRequired')}),
  password: z.string().min(1, {error: () => t('auth:signIn.passwordRequired')}),
});

export type SignInValues = z.infer<typeof signInFormSchema>;
