import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import type { FieldErrorCode } from '@/contract/api.gen';
import { getToday } from '@/domain/dates';
import { countCodePoints } from '@/domain/text';
import { formatNumber } from '@/i18n/format';
import { getDeviceRegion, i18n } from '@/i18n/i18n';

/** Translates when the error occurs, so that the message follows the current language. */
export function withFieldError(code: FieldErrorCode): { error: () => string } {
  return { error: () => i18n.t(`fieldErrors.${code}`) };
}

export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: () => i18n.t('validation.maxLength', { maxLength: formatNumber(maxLength) }),
    });
}

export function buildRequiredTextSchema(maxLength: number): z.ZodString {
  return buildTextSchema(maxLength).min(1, withFieldError('required'));
}

/** An empty field becomes null. */
export function buildNullableTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return buildTextSchema(maxLength).transform((text) => text || null);
}

/** The E.164 form of a number typed in the phone's region, or null. */
export function parsePhone(input: string): string | null {
  const number = parsePhoneNumberFromString(input, getDeviceRegion() as CountryCode);
  return number?.isPossible() ? number.number : null;
}

/** Catches typing mistakes while offline. The server makes the full check. */
export function isEmailAddress(input: string): boolean {
  return /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/.test(input);
}

export const pastDateSchema = z
  .string()
  .refine((date) => date <= getToday(), withFieldError('future_date'));
