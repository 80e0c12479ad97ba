import type { ReactNode } from 'react';

import { SIZES, SPACING, TYPOGRAPHY } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import type { DateTimeInputProps } from '@/device/adapters';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  maximumDate,
  onChange,
}: DateTimeInputProps): ReactNode {
  const { text: color } = useColors();
  const { fontFamily, fontSize } = TYPOGRAPHY.body;
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={maximumDate}
      onChange={(event) => onChange(event.target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        height: SIZES.touchTarget,
        paddingInline: SPACING.lg,
        border: 0,
        background: 'none',
        color,
        colorScheme: 'light dark',
        fontFamily,
        fontSize,
      }}
    />
  );
}
