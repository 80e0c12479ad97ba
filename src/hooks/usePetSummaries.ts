import { useMemo } from 'react';

import type { Tag } from '@/contract/api.gen';
import { findNextOccurrence } from '@/domain/reminders';
import { getWeightInUnit, sortWeights } from '@/domain/weights';
import { formatDayAndTime, formatWeight } from '@/i18n/format';
import { openRemindersQuery } from '@/services/reminders';
import { tagsQuery } from '@/services/tags';
import { userQuery } from '@/services/user';
import { weightsQuery } from '@/services/weights';

import { useNow } from './useDeviceState';
import { usePetRecords, useServerData } from './useServerData';

/** The pet's active tags, newest first. */
export function useActiveTags(petId: string): Tag[] | undefined {
  return usePetRecords(tagsQuery, petId).data?.filter((tag) => tag.state === 'active');
}

/** The pet's latest weight, formatted in the user's unit. */
export function useLatestWeight(petId: string): { text: string; measuredOn: string } | undefined {
  const unit = useServerData(userQuery).data?.units;
  const entries = usePetRecords(weightsQuery, petId).data;
  const entry = useMemo(() => entries && sortWeights(entries)[0], [entries]);
  return (
    entry &&
    unit && { text: formatWeight(getWeightInUnit(entry, unit), unit), measuredOn: entry.measuredOn }
  );
}

export function useNextReminder(
  petId: string,
): { title: string; dueText: string; isOverdue: boolean } | undefined {
  const now = useNow();
  const reminders = usePetRecords(openRemindersQuery, petId).data;
  const occurrence = useMemo(
    () => reminders && findNextOccurrence(reminders, now),
    [reminders, now],
  );
  return (
    occurrence && {
      title: occurrence.reminder.title,
      dueText: formatDayAndTime(occurrence.time, now),
      isOverdue: occurrence.time < now,
    }
  );
}
