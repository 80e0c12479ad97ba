import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { SwitchRow } from '@/components/ui/SwitchRow';

import type { FormFieldProps } from './fieldProps';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}
