import { type ErrorDetails, toAppError } from '@/domain/errors';

import { i18n } from './i18n';

/** The cause of any failure, in the user's words. */
export function describeError(error: unknown): string {
  return describeErrorDetails(toAppError(error).details);
}

export function describeErrorDetails({ code, fieldError }: ErrorDetails): string {
  return fieldError
    ? i18n.t(`fieldErrors.${fieldError.code}`)
    : i18n.t([`errors.${code}`, 'errors.unknown']);
}
