import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { useColors } from '@/design/useColors';
import type { LocationMapProps } from '@/device/adapters';
import { computeMapRegion } from '@/domain/mapRegion';
import { formatCoordinates } from '@/domain/scans';

const MAX_ZOOM_LEVEL = 18;

export function GoogleMap({ points }: LocationMapProps): ReactNode {
  const colors = useColors();
  const region = computeMapRegion(points);
  return (
    <MapView
      // initialRegion applies once, so a new location mounts a new map.
      key={JSON.stringify(region)}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      maxZoomLevel={MAX_ZOOM_LEVEL}
      toolbarEnabled={false}
    >
      {points.length > 1 && (
        <Polyline coordinates={points} strokeColor={colors.danger} strokeWidth={2} />
      )}
      {points.map((point, index) => (
        <Fragment key={point.id}>
          <Circle
            center={point}
            radius={point.accuracyM}
            strokeColor={colors.danger}
            fillColor={colors.accuracyFill}
          />
          <Marker
            coordinate={point}
            title={points.length > 1 ? String(index + 1) : formatCoordinates(point)}
          />
        </Fragment>
      ))}
    </MapView>
  );
}
