import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/design/tokens';

import { AppText } from './AppText';
import { Row } from './layout';

interface SectionTitleProps {
  title: string;
  detail?: string;
}

export function SectionTitle({ title, detail }: SectionTitleProps): ReactNode {
  return (
    <Row style={styles.row}>
      <AppText role="heading" variant="subheading" fills>
        {title}
      </AppText>
      {detail && (
        <AppText variant="label" color="primary">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs },
});
