import type * as z from 'zod';

/** The name and schemas of a callable function, shared by the app and the server. */
export interface CallableContract<Input, Output> {
  name: string;
  inputSchema: z.ZodType<Input>;
  outputSchema: z.ZodType<Output>;
}
