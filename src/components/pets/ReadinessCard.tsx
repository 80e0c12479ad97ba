import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { Pet } from '@/contract/api.gen';
import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { useReadiness } from '@/hooks/useReadiness';

interface ReadinessCardProps {
  pet: Pet;
}

export function ReadinessCard({ pet }: ReadinessCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const steps = useReadiness(pet);
  if (!steps) return null;
  const doneCount = steps.filter((step) => step.isDone).length;
  const nextStep = steps.find((step) => !step.isDone);

  return (
    <Card style={{ backgroundColor: colors.surfaceEmphasis }}>
      <Row>
        <Column gap="none" fills>
          <AppText variant="caption" color="onEmphasisSecondary">
            {t('readiness.title', { name: pet.name })}
          </AppText>
          <AppText variant="heading" color="onEmphasis">
            {t('readiness.progress', { doneCount, stepCount: steps.length })}
          </AppText>
        </Column>
        <View style={[styles.emblem, { backgroundColor: colors.emphasisTint }]}>
          <Icon name="shield-checkmark-outline" color="onEmphasis" size={22} />
        </View>
      </Row>
      <Row gap="xs">
        {steps.map((step, index) => (
          <View
            key={step.name}
            style={[
              styles.segment,
              {
                backgroundColor: index < doneCount ? colors.emphasisProgress : colors.emphasisTint,
              },
            ]}
          />
        ))}
      </Row>
      {nextStep && (
        <Touchable onPress={() => router.push(nextStep.route)} style={styles.next}>
          <Row>
            <AppText variant="bodyStrong" color="onEmphasis" fills>
              {t(`readiness.next.${nextStep.name}`)}
            </AppText>
            <Icon name="chevron-forward" color="onEmphasis" size={18} />
          </Row>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: 40,
    height: 40,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  segment: { flex: 1, height: 5, borderRadius: RADII.full },
  next: { marginVertical: -SPACING.sm },
});
