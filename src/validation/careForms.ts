import { z } from 'zod';

import { reminderTypeValues, repeatValues, weightUnitValues } from '@/contract/api.gen';
import { MAX_LENGTHS } from '@/contract/limits.gen';
import { isWeightInRange, parseWeight } from '@/domain/weights';
import { i18n } from '@/i18n/i18n';

import { buildRequiredTextSchema, pastDateSchema, withFieldError } from './fields';

export const documentFormSchema = z.object({
  title: buildRequiredTextSchema(MAX_LENGTHS.DocumentCreate.title),
});

export const weightFormSchema = z
  .object({
    enteredValue: z
      .string()
      .transform(parseWeight)
      .pipe(z.number({ error: () => i18n.t('validation.weightNumber') })),
    enteredUnit: z.enum(weightUnitValues),
    measuredOn: pastDateSchema.min(1, withFieldError('required')),
  })
  .refine(({ enteredValue, enteredUnit }) => isWeightInRange(enteredValue, enteredUnit), {
    path: ['enteredValue'],
    error: () => i18n.t('validation.weightRange'),
  });

export const reminderFormSchema = z.object({
  petId: z.string().min(1, withFieldError('required')),
  title: buildRequiredTextSchema(MAX_LENGTHS.ReminderCreate.title),
  type: z.enum(reminderTypeValues),
  date: z.iso.date(withFieldError('required')),
  time: z.iso.time(withFieldError('required')),
  repeat: z.enum(repeatValues),
});

export type ReminderFormValues = z.input<typeof reminderFormSchema>;
