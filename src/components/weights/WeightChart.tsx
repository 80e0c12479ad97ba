import { scaleLinear, scaleTime } from 'd3-scale';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { FONTS, SPACING, TYPOGRAPHY } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import type { WeightPoint } from '@/domain/weights';
import { type DateStyle, formatDate, formatNumber } from '@/i18n/format';

const HEIGHT = 170;
const PLOT = { left: 40, right: 16, top: 10, bottom: HEIGHT - 26 };
const DAY_MS = 24 * 60 * 60 * 1000;
/** A shorter span would put several ticks on one date. */
const MIN_SPAN_MS = 6 * DAY_MS;
const MAX_MARKED_POINT_COUNT = 24;
/** d3 may return about twice the requested number of ticks. */
const TICK_SPACING_FACTOR = 2.3;

function getTickFormat(spanMs: number): { style: DateStyle; labelWidth: number } {
  if (spanMs < 120 * DAY_MS) return { style: 'day', labelWidth: 44 };
  return spanMs < 400 * DAY_MS
    ? { style: 'month', labelWidth: 30 }
    : { style: 'shortMonthAndYear', labelWidth: 58 };
}

interface WeightChartProps {
  /** Oldest first, and not empty. */
  points: WeightPoint[];
  selectedPoint: WeightPoint;
  label: string;
  onSelect: (point: WeightPoint) => void;
}

export function WeightChart({
  points,
  selectedPoint,
  label,
  onSelect,
}: WeightChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const times = points.map((point) => point.time);
  const values = points.map((point) => point.value);
  const spanMs = Math.max(...times) - Math.min(...times);
  const paddingMs = Math.max(0, MIN_SPAN_MS - spanMs) / 2;
  const getX = scaleTime(
    [Math.min(...times) - paddingMs, Math.max(...times) + paddingMs],
    [PLOT.left, width - PLOT.right],
  );
  const getY = scaleLinear(
    [Math.min(...values) * 0.98, Math.max(...values) * 1.02],
    [PLOT.bottom, PLOT.top],
  ).nice(4);
  const linePath = `M${points.map((point) => `${getX(point.time).toFixed(1)} ${getY(point.value).toFixed(1)}`).join('L')}`;
  const tickFormat = getTickFormat(spanMs);
  const tickText = {
    fill: colors.textSecondary,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.tab.fontSize,
  };

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const getDistance = (point: WeightPoint): number =>
      Math.abs(getX(point.time) - nativeEvent.locationX);
    onSelect(
      points.reduce((nearest, point) =>
        getDistance(point) <= getDistance(nearest) ? point : nearest,
      ),
    );
  }

  return (
    <View
      role="img"
      accessible
      aria-label={label}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
    >
      <Svg width={width} height={HEIGHT}>
        {getY.ticks(4).map((value) => (
          <G key={value} transform={`translate(0, ${getY(value)})`}>
            <Line x1={PLOT.left - SPACING.sm} x2={width} stroke={colors.border} />
            <SvgText y={4} {...tickText}>
              {formatNumber(value)}
            </SvgText>
          </G>
        ))}
        {getX.ticks(width / (TICK_SPACING_FACTOR * tickFormat.labelWidth)).map((date) => (
          <SvgText
            key={date.getTime()}
            x={Math.min(getX(date), width - tickFormat.labelWidth / 2)}
            y={HEIGHT - 6}
            textAnchor="middle"
            {...tickText}
          >
            {formatDate(date.getTime(), tickFormat.style)}
          </SvgText>
        ))}
        <Path
          d={`${linePath}V${PLOT.bottom}H${getX(Math.min(...times))}z`}
          fill={colors.primary}
          fillOpacity={0.1}
        />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.length <= MAX_MARKED_POINT_COUNT &&
          points.map((point, index) => (
            <Circle
              key={index}
              cx={getX(point.time)}
              cy={getY(point.value)}
              r={4}
              fill={colors.surface}
              stroke={colors.primary}
              strokeWidth={2}
            />
          ))}
        <Circle
          cx={getX(selectedPoint.time)}
          cy={getY(selectedPoint.value)}
          r={6}
          fill={colors.primary}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches must not target the shapes, or locationX would be relative to those.
  chart: { height: HEIGHT, pointerEvents: 'box-only' },
});
