import dayjs from 'dayjs';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

import type { WeightUnit } from '@/contract/api.gen';

import { getDeviceRegion, i18n } from './i18n';

/** An ISO instant, epoch milliseconds, or a YYYY-MM-DD date, which dayjs reads as local midnight. */
type DateInput = string | number;

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { month: 'short', day: 'numeric' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { month: 'short' },
  shortMonthAndYear: { year: 'numeric', month: 'short' },
  monthAndYear: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** The app's language with the phone's region, such as es-MX. */
function getLocaleTag(): string {
  return `${i18n.language}-${getDeviceRegion()}`;
}

export function formatDate(input: DateInput, style: DateStyle = 'date'): string {
  return dayjs(input).toDate().toLocaleString(getLocaleTag(), DATE_STYLES[style]);
}

/** "Today", "Tomorrow", "Yesterday", or the date with its year if that is not the current one. */
export function formatDay(input: DateInput, now: number): string {
  const date = dayjs(input);
  if (date.isSame(now, 'day')) return i18n.t('dates.today');
  if (date.subtract(1, 'day').isSame(now, 'day')) return i18n.t('dates.tomorrow');
  if (date.add(1, 'day').isSame(now, 'day')) return i18n.t('dates.yesterday');
  return formatDate(input, date.isSame(now, 'year') ? 'day' : 'date');
}

export function formatDayAndTime(input: DateInput, now: number): string {
  return `${formatDay(input, now)}, ${formatDate(input, 'time')}`;
}

/** The time alone for today, and otherwise the day too. */
export function formatMoment(input: DateInput, now: number): string {
  return dayjs(input).isSame(now, 'day') ? formatDate(input, 'time') : formatDayAndTime(input, now);
}

export function formatElapsedTime(input: DateInput, now: number): string {
  const minuteCount = dayjs(now).diff(input, 'minute');
  if (minuteCount < 1) return i18n.t('dates.now');
  if (minuteCount < 60) return i18n.t('dates.minutesAgo', { count: minuteCount });
  if (minuteCount < 24 * 60)
    return i18n.t('dates.hoursAgo', { count: Math.floor(minuteCount / 60) });
  return formatDay(input, now);
}

export function formatAge(birthDate: string, now: number): string {
  const monthCount = dayjs(now).diff(birthDate, 'month');
  if (monthCount >= 12) return i18n.t('dates.years', { count: Math.floor(monthCount / 12) });
  if (monthCount >= 1) return i18n.t('dates.months', { count: monthCount });
  return i18n.t('dates.days', { count: dayjs(now).diff(birthDate, 'day') });
}

export function formatNumber(value: number, maximumFractionDigits = 3): string {
  return value.toLocaleString(getLocaleTag(), { maximumFractionDigits });
}

export function formatWeight(value: number, unit: WeightUnit): string {
  return `${formatNumber(value)} ${unit}`;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(kilobytes / 1024, 1)} MB`;
}

export function formatDistance(metres: number): string {
  return metres < 1000 ? `${Math.round(metres)} m` : `${formatNumber(metres / 1000, 1)} km`;
}

/** The national form within the phone's own region, and the international form elsewhere. */
export function formatPhone(phone: string): string {
  const number = parsePhoneNumberFromString(phone);
  if (!number) return phone;
  return number.country === getDeviceRegion()
    ? number.formatNational()
    : number.formatInternational();
}
