/**
 * An expected failure, on the phone or on the server. `code` is also the key of the
 * member's message in translations/en/errors/, and `values` fill its placeholders.
 */
export class AppError extends Error {
  readonly code: string;
  readonly values: Record<string, string | number>;

  constructor(
    code: string,
    message: string,
    values: Record<string, string | number> = {},
  ) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof AppError && error.code === code;
}
