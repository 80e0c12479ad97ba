import type { MapPoint } from './scans';

const METRES_PER_DEGREE = 111_320;
const MIN_RADIUS_M = 15;
const MARGIN_FACTOR = 1.8;

interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
  widthM: number;
  heightM: number;
}

/** The region that holds every point and its accuracy circle, with a margin. points is not empty. */
export function computeMapRegion(points: MapPoint[]): MapRegion {
  const measureAxis = (values: number[]): { centre: number; span: number } => ({
    centre: (Math.min(...values) + Math.max(...values)) / 2,
    span: Math.max(...values) - Math.min(...values),
  });
  const latitudes = measureAxis(points.map((point) => point.latitude));
  const longitudes = measureAxis(points.map((point) => point.longitude));
  const diameterM = 2 * Math.max(MIN_RADIUS_M, ...points.map((point) => point.accuracyM));
  const metresPerLongitude = METRES_PER_DEGREE * Math.cos((latitudes.centre * Math.PI) / 180);
  const widthM = (longitudes.span * metresPerLongitude + diameterM) * MARGIN_FACTOR;
  const heightM = (latitudes.span * METRES_PER_DEGREE + diameterM) * MARGIN_FACTOR;
  return {
    latitude: latitudes.centre,
    longitude: longitudes.centre,
    latitudeDelta: heightM / METRES_PER_DEGREE,
    longitudeDelta: widthM / metresPerLongitude,
    widthM,
    heightM,
  };
}
