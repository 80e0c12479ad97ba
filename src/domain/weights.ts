import dayjs from 'dayjs';

import type { WeightEntry, WeightUnit } from '@/contract/api.gen';

import { LOCAL_FORMATS, sortByTime } from './dates';

const KILOGRAMS_PER_POUND = 0.45359237;
const MIN_WEIGHT_KG = 0.05;
const MAX_WEIGHT_KG = 150;

export const WEIGHT_RANGES = ['sixMonths', 'year', 'all'] as const;
export type WeightRange = (typeof WEIGHT_RANGES)[number];

export interface WeightPoint {
  /** Local midnight of the entry's date. */
  time: number;
  value: number;
}

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

export function convertToKilograms(value: number, unit: WeightUnit): number {
  return unit === 'lb' ? value * KILOGRAMS_PER_POUND : value;
}

export function isWeightInRange(value: number, unit: WeightUnit): boolean {
  const kilograms = convertToKilograms(value, unit);
  return kilograms >= MIN_WEIGHT_KG && kilograms <= MAX_WEIGHT_KG;
}

/** Reads a point or a comma as the decimal separator: no valid weight has a thousands separator. */
export function parseWeight(input: string): number | null {
  const text = input.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : null;
}

/** The entered value if its unit matches, because the stored kilograms are rounded. */
export function getWeightInUnit(entry: WeightEntry, unit: WeightUnit): number {
  if (entry.enteredUnit === unit) return entry.enteredValue;
  return unit === 'kg' ? entry.kg : roundToHundredths(entry.enteredValue / KILOGRAMS_PER_POUND);
}

/** Latest date first, and within a date the entry added last. */
export function sortWeights(entries: WeightEntry[]): WeightEntry[] {
  return sortByTime(
    sortByTime(entries, (entry) => entry.createdAt),
    (entry) => entry.measuredOn,
  ).reverse();
}

/** The chart's points for entries in sortWeights order, oldest first. */
export function getWeightPoints(
  entries: WeightEntry[],
  unit: WeightUnit,
  range: WeightRange,
  now: number,
): WeightPoint[] {
  const startDate = dayjs(now)
    .subtract(range === 'year' ? 12 : 6, 'month')
    .format(LOCAL_FORMATS.date);
  return entries
    .filter((entry) => range === 'all' || entry.measuredOn >= startDate)
    .map((entry) => ({
      time: dayjs(entry.measuredOn).valueOf(),
      value: getWeightInUnit(entry, unit),
    }))
    .reverse();
}
