import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import type { Reminder } from '@/contract/api.gen';

// The server has the same rules. Both are tested against server/internal/model/testdata/recurrence.json.

dayjs.extend(utc);
dayjs.extend(timezone);

export const MISSED_AFTER_MS = 24 * 60 * 60 * 1000;

const WALL_CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm:ss';
const REPEAT_UNITS = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' } as const;

type Series = Pick<Reminder, 'dueAt' | 'seriesStartAt' | 'timeZone' | 'repeat'>;

/** The first occurrence, from dueAt onward, that is later than after; null if there is none. */
export function findOccurrenceAfter(series: Series, after: number): number | null {
  if (Date.parse(series.dueAt) > after) return Date.parse(series.dueAt);
  if (series.repeat === 'none') return null;

  // The arithmetic runs on the zone's wall clock, held as UTC so that no clock change affects it.
  const start = dayjs.utc(
    dayjs(series.seriesStartAt).tz(series.timeZone).format(WALL_CLOCK_FORMAT),
  );
  const unit = REPEAT_UNITS[series.repeat];
  for (let index = Math.max(0, dayjs.utc(after).diff(start, unit) - 1); ; index += 1) {
    const occurrence = dayjs
      .tz(start.add(index, unit).format(WALL_CLOCK_FORMAT), series.timeZone)
      .valueOf();
    if (occurrence > after) return occurrence;
  }
}

/** The first occurrence after dueAt that is not yet missed at completedAt. */
export function computeNextDueAt(series: Series, completedAt: string): string | null {
  const after = Math.max(Date.parse(series.dueAt), Date.parse(completedAt) - MISSED_AFTER_MS);
  const occurrence = findOccurrenceAfter(series, after);
  return occurrence === null ? null : new Date(occurrence).toISOString();
}
