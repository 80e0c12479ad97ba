import { z } from 'zod';

import { MAX_LENGTHS } from '@/contract/limits.gen';
import { i18n } from '@/i18n/i18n';

import {
  buildRequiredTextSchema,
  buildTextSchema,
  isEmailAddress,
  parsePhone,
  withFieldError,
} from './fields';

export const emailFormSchema = z.object({
  email: buildTextSchema(MAX_LENGTHS.SignInCodeRequest.email).refine(
    isEmailAddress,
    withFieldError('invalid_email'),
  ),
});

export const codeFormSchema = z.object({
  code: buildRequiredTextSchema(MAX_LENGTHS.SignInVerification.code),
});

export const displayNameFormSchema = z.object({
  displayName: buildRequiredTextSchema(MAX_LENGTHS.UserUpdate.displayName),
});

export const phoneFormSchema = z.object({
  phone: z
    .string()
    .transform(parsePhone)
    .pipe(z.string(withFieldError('invalid_phone'))),
});

export const backupContactFormSchema = z.object({
  name: buildRequiredTextSchema(MAX_LENGTHS.BackupContactCreate.name),
  address: z
    .string()
    .trim()
    .transform((address) => (address.includes('@') ? address : parsePhone(address)))
    .pipe(z.string({ error: () => i18n.t('validation.phoneOrEmail') })),
});
