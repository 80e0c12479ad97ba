import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/layout';
import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { useActiveTags, useLatestWeight } from '@/hooks/usePetSummaries';
import { usePetRecords } from '@/hooks/useServerData';
import { chipsQuery } from '@/services/chips';

interface PetStatisticsProps {
  petId: string;
}

export function PetStatistics({ petId }: PetStatisticsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const activeTags = useActiveTags(petId);
  const chips = usePetRecords(chipsQuery, petId).data;
  const latestWeight = useLatestWeight(petId);
  const statistics = [
    {
      label: t('tags.title'),
      value: activeTags?.length ? t('tags.activeCount', { count: activeTags.length }) : undefined,
    },
    { label: t('chips.title'), value: chips?.length ? t('chips.registered') : undefined },
    { label: t('weights.title'), value: latestWeight?.text },
  ];

  return (
    <Row wraps gap="none" style={[styles.strip, { backgroundColor: colors.background }]}>
      {statistics.map(({ label, value }, index) => (
        <Column
          key={label}
          gap="none"
          style={[styles.cell, index > 0 && { borderLeftWidth: 1, borderColor: colors.border }]}
        >
          <AppText variant="bodyStrong" isCentered>
            {value ?? '—'}
          </AppText>
          <AppText variant="caption" isCentered>
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '33%' },
  strip: { paddingVertical: SPACING.md, borderRadius: RADII.input },
});
