import dayjs from 'dayjs';

/** How forms hold a date and a time of day: as local strings, which no time zone can shift. */
export const LOCAL_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function getToday(): string {
  return dayjs().format(LOCAL_FORMATS.date);
}

export function getCurrentInstant(): string {
  return new Date().toISOString();
}

/** Returns a copy in ascending order of an ISO instant, whose offsets may differ. */
export function sortByTime<Item>(items: readonly Item[], getTime: (item: Item) => string): Item[] {
  return [...items].sort(
    (first, second) => Date.parse(getTime(first)) - Date.parse(getTime(second)),
  );
}
