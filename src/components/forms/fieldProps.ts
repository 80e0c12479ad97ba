import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import type { FieldFrameProps } from './FieldFrame';

/** What connects a field to its form. */
export interface FormFieldProps<Values extends FieldValues> extends FieldFrameProps {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}
