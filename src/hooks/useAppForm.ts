import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { toAppError } from '@/domain/errors';
import { describeErrorDetails } from '@/i18n/describeError';

import { useAction } from './useAction';

interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  onSubmit: (values: Output) => Promise<void> | void;
  /** By default a form succeeds once, since its button can still be tapped while it slides away. */
  isReusable?: boolean;
}

export interface AppForm<Input extends FieldValues, Output> {
  methods: UseFormReturn<Input, unknown, Output>;
  submitForm: () => void;
  isDirty: boolean;
  isSubmitting: boolean;
}

/** A validated form. An error from onSubmit shows beside its field, or else by the submit button. */
export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  isReusable = false,
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const methods = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  const hasSucceeded = useRef(false);

  async function submitValues(values: Output): Promise<void> {
    if (hasSucceeded.current && !isReusable) return;
    try {
      await onSubmit(values);
      hasSucceeded.current = true;
    } catch (error) {
      const { details } = toAppError(error);
      const field = details.fieldError?.field as FieldPath<Input> | undefined;
      const isFormField = field !== undefined && methods.getValues(field) !== undefined;
      methods.setError(
        isFormField ? field : 'root',
        { type: details.code, message: describeErrorDetails(details) },
        { shouldFocus: true },
      );
    }
  }

  const submission = useAction(() => methods.handleSubmit(submitValues)());
  return {
    methods,
    submitForm: submission.run,
    isDirty: methods.formState.isDirty,
    isSubmitting: submission.isRunning,
  };
}
