import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import type { WeightEntry, WeightUnit } from '@/contract/api.gen';
import { joinDetails } from '@/domain/text';
import {
  getWeightPoints,
  roundToHundredths,
  WEIGHT_RANGES,
  type WeightPoint,
  type WeightRange,
} from '@/domain/weights';
import { useNow } from '@/hooks/useDeviceState';
import { formatDate, formatDay, formatWeight } from '@/i18n/format';

import { WeightChart } from './WeightChart';

interface WeightTrendProps {
  /** In sortWeights order. */
  entries: WeightEntry[];
  unit: WeightUnit;
  petName: string | undefined;
}

/** The chart with its ranges, the read-out of one entry, and the change over the period. */
export function WeightTrend({ entries, unit, petName }: WeightTrendProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [range, setRange] = useState<WeightRange>(() =>
    getWeightPoints(entries, unit, 'sixMonths', now).length > 0 ? 'sixMonths' : 'all',
  );
  const [touchedPoint, setTouchedPoint] = useState<WeightPoint | null>(null);
  const points = useMemo(
    () => getWeightPoints(entries, unit, range, now),
    [entries, unit, range, now],
  );

  function renderChart(firstPoint: WeightPoint, lastPoint: WeightPoint): ReactNode {
    const selectedPoint =
      points.findLast((point) => point.time === touchedPoint?.time) ?? lastPoint;
    const change = roundToHundredths(lastPoint.value - firstPoint.value);
    const changeText = t('weights.change', {
      change: `${change > 0 ? '+' : ''}${formatWeight(change || 0, unit)}`,
      date: formatDate(firstPoint.time, range === 'sixMonths' ? 'day' : 'date'),
    });
    return (
      <>
        <Row wraps style={styles.summary}>
          <View aria-live="polite" style={styles.readOut}>
            <AppText variant="caption">
              {joinDetails([petName, formatDay(selectedPoint.time, now)])}
            </AppText>
            <AppText variant="title">{formatWeight(selectedPoint.value, unit)}</AppText>
          </View>
          {points.length > 1 && <Badge tone="primary" label={changeText} />}
        </Row>
        <WeightChart
          points={points}
          selectedPoint={selectedPoint}
          onSelect={setTouchedPoint}
          label={t('weights.chartLabel')}
        />
      </>
    );
  }

  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  return (
    <Card>
      {firstPoint && lastPoint ? (
        renderChart(firstPoint, lastPoint)
      ) : (
        <Notice icon="analytics-outline" text={t('weights.noneInRange')} />
      )}
      <ChoiceGroup
        label={t('weights.period')}
        options={WEIGHT_RANGES}
        value={range}
        getLabel={(option) => t(`weightRanges.${option}`)}
        onChange={setRange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  readOut: { maxWidth: '100%' },
  summary: { justifyContent: 'space-between' },
});
