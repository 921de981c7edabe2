import type { TFunction } from 'i18next';

/**
 * A failure with a stable `code` that `errors.<code>` translates. Unlike an axios error, it holds
 * no token and no request body.
 */
export class ApiError extends Error {
  readonly code: string;
  /** The HTTP status, or null when the server did not answer. */
  readonly status: number | null;
  readonly fields: Record<string, string>;

  constructor(code: string, status: number | null = null, fields: Record<string, string> = {}) {
    super(`Request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** The server's validation errors by field name. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return error instanceof ApiError ? error.fields : {};
}

export function translateErrorCode(code: string, t: TFunction): string {
  // A newer server can send a code that this release does not know.
  return t(`errors.${code}`, { defaultValue: t('errors.unknown') });
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  return translateErrorCode(getErrorCode(error), t);
}
