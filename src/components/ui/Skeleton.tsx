import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { Card } from './Card';
import { Column, Row } from './layout';

interface SkeletonProps {
  /** The height of each card that is loading. */
  heights: number[];
}

export function Skeleton({ heights }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().primaryContainer };
  return (
    <Column
      role="progressbar"
      accessible
      aria-label={t('common.loading')}
      fills
      style={styles.container}
    >
      {heights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <Row>
            <View style={[styles.tile, fill]} />
            <Column gap="sm" fills>
              <View style={[styles.line, styles.shortLine, fill]} />
              <View style={[styles.line, fill]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.lg, overflow: 'hidden' },
  tile: { width: 40, height: 40, borderRadius: RADII.tile },
  line: { height: 12, borderRadius: RADII.full },
  shortLine: { width: '50%' },
});
