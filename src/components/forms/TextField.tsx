import { type ReactNode, useContext } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { IsInSheetContext } from '@/components/ui/Sheet';
import { useColors } from '@/design/useColors';
import { useAdapters } from '@/device/environment';

import { FieldFrame } from './FieldFrame';
import type { FormFieldProps } from './fieldProps';
import { useInputStyle } from './useInputStyle';

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  accessory,
  style,
  ...inputProps
}: FormFieldProps<Values> & TextInputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const colors = useColors();
  const inputStyle = useInputStyle(fieldState.invalid);
  const { SheetTextInput } = useAdapters();
  // A sheet moves above the keyboard only for its own kind of input.
  const Input = (useContext(IsInSheetContext) ? SheetTextInput : TextInput) as typeof TextInput;
  return (
    <FieldFrame label={label} hint={hint} accessory={accessory} error={fieldState.error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={colors.textSecondary}
        style={[inputStyle, inputProps.multiline && styles.multiline, style]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, textAlignVertical: 'top' },
});
