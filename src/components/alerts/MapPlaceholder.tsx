import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import type { LocationMapProps } from '@/device/adapters';
import { computeMapRegion } from '@/domain/mapRegion';

const GRID_SPACING = 30;
/** The pin's tip is at the origin. */
const PIN_PATH = 'M0 0C-5-8-14-16-14-25a14 14 0 0 1 28 0C14-16 5-8 0 0z';

function buildGridPath(width: number, height: number): string {
  const listOffsets = (length: number): number[] =>
    Array.from({ length: length / GRID_SPACING }, (_, index) => (index + 1) * GRID_SPACING);
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** The points to scale on a grid, north up, numbered when there are several. */
export function MapPlaceholder({
  points,
  height,
}: LocationMapProps & { height: number }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const region = computeMapRegion(points);
  const pixelsPerMetre = Math.min(width / region.widthM, height / region.heightM);
  const pins = points.map((point) => ({
    id: point.id,
    x:
      width / 2 +
      ((point.longitude - region.longitude) / region.longitudeDelta) *
        region.widthM *
        pixelsPerMetre,
    y:
      height / 2 -
      ((point.latitude - region.latitude) / region.latitudeDelta) * region.heightM * pixelsPerMetre,
    radius: point.accuracyM * pixelsPerMetre,
  }));

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <Path d={buildGridPath(width, height)} stroke={colors.inputBorder} strokeOpacity={0.2} />
        <Polyline
          points={pins.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.danger}
          strokeWidth={2}
          strokeDasharray="4 5"
        />
        {pins.map(({ id, x, y, radius }, index) => (
          <G key={id} transform={`translate(${x}, ${y})`}>
            <Circle
              r={radius}
              fill={colors.accuracyFill}
              stroke={colors.danger}
              strokeOpacity={0.6}
            />
            <Path d={PIN_PATH} fill={colors.danger} />
            {pins.length > 1 ? (
              <SvgText
                y={-20}
                textAnchor="middle"
                fill={colors.onPrimary}
                fontFamily={FONTS.semibold}
                fontSize={14}
              >
                {index + 1}
              </SvgText>
            ) : (
              <Circle cy={-25} r={5} fill={colors.onPrimary} />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
