import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';

import { FieldFrame } from './FieldFrame';
import type { FormFieldProps } from './fieldProps';

interface ChoiceFieldProps<
  Values extends FieldValues,
  Value extends string,
> extends FormFieldProps<Values> {
  options: readonly Value[];
  getLabel: (option: Value) => string;
}

export function ChoiceField<Values extends FieldValues, Value extends string>({
  control,
  name,
  options,
  getLabel,
  ...frameProps
}: ChoiceFieldProps<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <ChoiceGroup<Value>
        label={frameProps.label}
        options={options}
        value={field.value}
        getLabel={getLabel}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
