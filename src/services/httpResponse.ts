import { ApiError } from './apiError';

interface ErrorBody {
  code: string;
  fields?: Record<string, string> | null;
}

const CONTENT_TOO_LARGE = 413;

export function isJsonObject(body: unknown): body is object {
  return typeof body === 'object' && body !== null;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return isJsonObject(body) && 'code' in body && typeof body.code === 'string';
}

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

/** The error for a failure status. A body without a code comes from a proxy, not from the API. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorBody(body)) {
    return new ApiError(body.code, status, body.fields ?? {});
  }
  return new ApiError(
    status === CONTENT_TOO_LARGE ? 'request_too_large' : 'unexpected_response',
    status,
  );
}

/** A captive portal answers every request with an HTML 200, which must not pass as success. */
export function requireJsonBody(body: unknown): void {
  if (!isJsonObject(body)) {
    throw new ApiError('no_connection');
  }
}
