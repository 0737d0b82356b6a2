// Fields of club content, in the forms that staff enter them in the Firestore console.
import * as z from 'zod';

export const requiredTextSchema = z.string().trim().min(1);

/** A missing or null field gives an empty string. */
export const optionalTextSchema = z
  .string()
  .trim()
  .nullish()
  .transform(text => text ?? '');

/** The console's default field type is string, so "51.5" is accepted for 51.5. */
export const consoleNumberSchema = z.union([
  z.number(),
  z
    .string()
    .trim()
    .regex(/^-?\d+(\.\d+)?$/)
    .transform(Number),
]);

/** The console's string field has one line, so staff type `\n` for a line break. */
function unescapeLineBreaks(text: string): string {
  return text.replace(/(\\r)?\\n/g, '\n');
}

export const optionalMultilineTextSchema =
  optionalTextSchema.transform(unescapeLineBreaks);

export const markdownBodySchema =
  requiredTextSchema.transform(unescapeLineBreaks);
