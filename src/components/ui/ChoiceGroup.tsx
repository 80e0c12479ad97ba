import type { ReactNode } from 'react';

import { SIZES } from '@/design/tokens';

import { Chip } from './Chip';
import { Row } from './layout';

/** A few options form even columns, as long as their labels fit. */
const MIN_WIDTHS_BY_OPTION_COUNT: Record<number, `${number}%`> = {
  2: '46%',
  3: '31%',
  4: '46%',
  5: '31%',
};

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
  const minWidth = MIN_WIDTHS_BY_OPTION_COUNT[options.length] ?? SIZES.touchTarget;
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
