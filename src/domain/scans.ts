import type { Pet, ScanEvent, ScanSource } from '@/contract/api.gen';

import { sortByTime } from './dates';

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

/** The latest event of the current loss. A bare view of a shared link counts only if there is no other. */
export function findLatestScanWhileLost(
  events: ScanEvent[],
  { id, lostSince }: Pet,
): ScanEvent | undefined {
  if (!lostSince) return undefined;
  const eventsWhileLost = sortByTime(events, (event) => event.lastActivityAt).filter(
    (event) => event.petId === id && Date.parse(event.lastActivityAt) >= Date.parse(lostSince),
  );
  return (
    eventsWhileLost.findLast((event) => event.consent || getAlertKind(event) !== 'web') ??
    eventsWhileLost.at(-1)
  );
}
