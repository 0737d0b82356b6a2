import type * as z from 'zod';
import {consoleNumberSchema} from '../../src/models/consoleFields';
import {
  calendarDateSchema,
  contentDateSchema,
  contentInstantSchema,
} from '../../src/models/fields';

// zod's own messages for these schemas do not name the expected form.
const SCHEMA_MESSAGES = new Map<unknown, string>([
  [contentInstantSchema, 'expected a timestamp'],
  [contentDateSchema, 'expected a date as YYYY-MM-DD'],
  [calendarDateSchema, 'expected a date as YYYY-MM-DD'],
  [consoleNumberSchema, 'expected a number'],
]);

function describeIssue({path, message, input}: z.core.$ZodIssue): string {
  if (path.length === 0) {
    return message;
  }
  const field = path.join('.');
  return input === undefined
    ? `${field} is missing`
    : `${field} is ${JSON.stringify(input)}: ${message.replace(/^Invalid \w+: /, '')}`;
}

/** Returns one line for each field of `document` that `schema` refuses. */
export function listFieldProblems(
  schema: z.ZodType,
  document: unknown,
): string[] {
  const {error} = schema.safeParse(document, {
    reportInput: true,
    error: issue => SCHEMA_MESSAGES.get(issue.inst),
  });
  return error?.issues.map(describeIssue) ?? [];
}
