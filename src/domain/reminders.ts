import dayjs from 'dayjs';

import type { Reminder, ReminderState } from '@/contract/api.gen';

import { findOccurrenceAfter, MISSED_AFTER_MS } from './recurrence';

/** iOS keeps 64 pending notifications. */
const MAX_SCHEDULED_NOTIFICATION_COUNT = 60;

type ReminderPeriod = 'today' | 'week' | 'later';

interface Occurrence {
  reminder: Reminder;
  time: number;
}

/** Derived from the clock, because the state that the server sent grows stale offline. */
export function getReminderStatus(reminder: Reminder, now: number): ReminderState | 'overdue' {
  if (reminder.completedAt) return 'done';
  const overdueMs = now - Date.parse(reminder.dueAt);
  if (overdueMs >= MISSED_AFTER_MS) return 'missed';
  return overdueMs > 0 ? 'overdue' : 'scheduled';
}

/** An overdue reminder counts as today's. */
export function getReminderPeriod(reminder: Reminder, now: number): ReminderPeriod {
  const dueAt = dayjs(reminder.dueAt);
  if (!dueAt.isAfter(now, 'day')) return 'today';
  return dueAt.isAfter(dayjs(now).add(7, 'day'), 'day') ? 'later' : 'week';
}

/** The nearest occurrences of all open reminders after the given time, soonest first. */
export function projectOccurrences(
  reminders: Reminder[],
  after: number,
  maxCount = MAX_SCHEDULED_NOTIFICATION_COUNT,
): Occurrence[] {
  const findNext = (reminder: Reminder, previousTime: number): Occurrence[] => {
    const time = findOccurrenceAfter(reminder, previousTime);
    return time === null ? [] : [{ reminder, time }];
  };
  const candidates = reminders.flatMap((reminder) => findNext(reminder, after));
  const occurrences: Occurrence[] = [];
  while (occurrences.length < maxCount) {
    const soonest = candidates.sort((first, second) => first.time - second.time).shift();
    if (!soonest) break;
    occurrences.push(soonest);
    candidates.push(...findNext(soonest.reminder, soonest.time));
  }
  return occurrences;
}

/** The soonest occurrence that is not missed, which may be overdue. */
export function findNextOccurrence(reminders: Reminder[], now: number): Occurrence | undefined {
  return projectOccurrences(reminders, now - MISSED_AFTER_MS, 1)[0];
}
