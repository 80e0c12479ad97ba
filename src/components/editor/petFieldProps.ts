import type { Control } from 'react-hook-form';

import type { PetFormValues } from '@/validation/petForms';

export interface PetFieldProps {
  control: Control<PetFormValues, unknown, unknown>;
}
