import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import type { LocationMapProps } from '@/device/adapters';
import { useAdapters } from '@/device/environment';
import { formatCoordinates } from '@/domain/scans';
import { joinDetails } from '@/domain/text';
import { useIsOnline } from '@/hooks/useDeviceState';
import { describeAccuracy } from '@/i18n/descriptions';

import { MapPlaceholder } from './MapPlaceholder';

const MAP_HEIGHT = 250;

/** The Google map, or the placeholder in a build without a key and while offline. */
export function ScanMap({ points }: LocationMapProps): ReactNode {
  const { LocationMap } = useAdapters();
  const isOnline = useIsOnline();
  const latestPoint = points.at(-1);
  return (
    <View style={[styles.map, { backgroundColor: useColors().primaryContainer }]}>
      {LocationMap && isOnline ? (
        <LocationMap points={points} />
      ) : (
        <MapPlaceholder points={points} height={MAP_HEIGHT} />
      )}
      {latestPoint && (
        <Badge
          label={joinDetails([formatCoordinates(latestPoint), describeAccuracy(latestPoint)])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: MAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.md,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
