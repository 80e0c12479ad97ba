import type { ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonVariant } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/design/tokens';
import type { AppForm } from '@/hooks/useAppForm';
import { useIsOnline } from '@/hooks/useDeviceState';

interface SubmitButtonProps<Input extends FieldValues, Output> {
  form: AppForm<Input, Output>;
  label?: string;
  variant?: ButtonVariant;
  /** For a form that cannot be queued: the text that replaces submitting while offline. */
  offlineText?: string;
}

/** The submit button, under the form's error if that belongs to no field. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  label,
  variant,
  offlineText,
}: SubmitButtonProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const isBlocked = !useIsOnline() && offlineText !== undefined;
  const error = useFormState({ control: form.methods.control }).errors.root?.message;
  return (
    <Column style={{ marginTop: SPACING.xs }}>
      {isBlocked && <Notice icon="cloud-offline-outline" tone="warning" text={offlineText} />}
      {!isBlocked && error && (
        <View role="alert">
          <Notice icon="alert-circle-outline" tone="danger" text={error} />
        </View>
      )}
      <Button
        label={label ?? t('common.save')}
        variant={variant}
        onPress={form.submitForm}
        isLoading={form.isSubmitting}
        isDisabled={isBlocked}
      />
    </Column>
  );
}
