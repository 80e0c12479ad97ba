import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/layout';
import type { DateTimeInputProps } from '@/device/adapters';
import { useAdapters } from '@/device/environment';

import { FieldFrame } from './FieldFrame';
import type { FormFieldProps } from './fieldProps';
import { useInputStyle } from './useInputStyle';

interface DateTimeFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  mode: DateTimeInputProps['mode'];
  maximumDate?: string;
  isOptional?: boolean;
}

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  maximumDate,
  isOptional,
  ...frameProps
}: DateTimeFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { DateTimeInput } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const inputStyle = useInputStyle(fieldState.invalid);
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <Row gap="none" style={[inputStyle, styles.frame]}>
        <DateTimeInput
          mode={mode}
          label={frameProps.label}
          value={field.value}
          maximumDate={maximumDate}
          onChange={field.onChange}
        />
        {isOptional && field.value !== '' && (
          <IconButton
            icon="close-circle-outline"
            variant="text"
            label={t('common.clear')}
            onPress={() => field.onChange('')}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, paddingVertical: 0 },
});
