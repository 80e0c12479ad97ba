import type { ScanEvent, ScanSource } from '@/contract/api.gen';

export interface MapPoint {
  id: string;
  latitude: number;
  longitude: number;
  accuracyM: number;
}

/** The most significant thing that the finder did, which titles the alert. */
export function getAlertKind(event: ScanEvent): ScanSource | 'found' | 'message' {
  if (event.reportedFoundAt) return 'found';
  return event.finderMessage ? 'message' : event.source;
}

export function getMapPoint({ id, lat, lng, accuracyM }: ScanEvent): MapPoint | null {
  return lat === null || lng === null
    ? null
    : { id, latitude: lat, longitude: lng, accuracyM: accuracyM ?? 0 };
}

export function formatCoordinates({ latitude, longitude }: MapPoint): string {
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
}
