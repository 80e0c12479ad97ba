import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/layout';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Stands at the end of the label's line. */
  accessory?: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  accessory,
  error,
  children,
}: FieldFrameProps & { error?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Row style={styles.labelRow}>
        <AppText variant="label" fills>
          {label}
        </AppText>
        {accessory}
      </Row>
      {children}
      {error && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {!error && hint && <AppText variant="caption">{hint}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  labelRow: { minHeight: 24 },
});
