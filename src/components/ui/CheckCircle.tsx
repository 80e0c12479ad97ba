import type { ReactNode } from 'react';

import { Icon } from './Icon';

interface CheckCircleProps {
  isChecked: boolean;
}

export function CheckCircle({ isChecked }: CheckCircleProps): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      color={isChecked ? 'success' : 'inputBorder'}
      size={30}
    />
  );
}
