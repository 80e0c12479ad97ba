import { z } from 'zod';

import { reportReasonValues } from '@/contract/api.gen';
import { MAX_LENGTHS } from '@/contract/limits.gen';
import { i18n } from '@/i18n/i18n';

import { buildRequiredTextSchema, buildTextSchema } from './fields';

export const postFormSchema = z.object({
  text: buildRequiredTextSchema(MAX_LENGTHS.PostCreate.text),
});

export const reportFormSchema = z.object({
  reason: z.enum(reportReasonValues, { error: () => i18n.t('validation.reason') }),
  details: buildTextSchema(MAX_LENGTHS.ReportCreate.details),
});
