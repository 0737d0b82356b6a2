import * as z from 'zod';

export const credentialsSchema = z.object({
  /** The internal e-mail form of the username. */
  email: z.string(),
  password: z.string(),
});

export type Credentials = z.infer<typeof credentialsSchema>;
