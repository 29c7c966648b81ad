import type { ErrorResponse } from '@/types/api';

/** `offline`: no answer in time. `session_changed`: the answer belongs to a user who has signed out. */
export type ApiErrorCode = ErrorResponse['code'] | 'offline' | 'session_changed';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ErrorResponse['details'];

  constructor(code: ApiErrorCode, details?: ErrorResponse['details']) {
    super(`API request failed with ${code}`);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server may have carried the request out all the same. */
export function isOutcomeUnknown(error: unknown): boolean {
  return (
    !(error instanceof ApiError) || hasErrorCode(error, 'offline', 'internal_error', 'service_unavailable')
  );
}
