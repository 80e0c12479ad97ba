import type { ErrorCode, FieldError } from '@/contract/api.gen';

export type AppErrorCode =
  | ErrorCode
  | 'network'
  | 'storage'
  | 'camera_denied'
  | 'no_viewer'
  | 'no_channel'
  | 'scheduling'
  | 'unknown';

/** The serializable part of an AppError. */
export interface ErrorDetails {
  code: AppErrorCode;
  fieldError?: FieldError;
  status?: number;
  retryAfterMs?: number;
}

export class AppError extends Error {
  readonly details: ErrorDetails;

  constructor(details: ErrorDetails, cause?: unknown) {
    super(`operation failed with code ${details.code}`, { cause });
    this.details = details;
  }
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : new AppError({ code: 'unknown' }, error);
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.details.code === code;
}

/** Whether sending the same request again can succeed. */
export function isRetryable({ code, status = 0 }: ErrorDetails): boolean {
  return code === 'network' || status === 408 || status === 429 || status >= 500;
}
