import type { ReactNode } from 'react';

import { SIZES } from '@/design/tokens';

import { Chip } from './Chip';
import { Row } from './layout';

interface ChoiceGroupProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
  /** Whether the choice switches the content below it, rather than setting a value. */
  isTabs?: boolean;
}

export function ChoiceGroup<Value extends string>({
  label,
  options,
  value,
  getLabel,
  onChange,
  isTabs,
}: ChoiceGroupProps<Value>): ReactNode {
  // Up to three options share the width equally, as long as their labels fit.
  const minWidth = options.length <= 3 ? (`${84 / options.length}%` as const) : SIZES.touchTarget;
  return (
    <Row role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} wraps gap="sm">
      {options.map((option) => (
        <Chip
          key={option}
          role={isTabs ? 'tab' : 'radio'}
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={{ minWidth }}
        />
      ))}
    </Row>
  );
}
