import { useMemo } from 'react';

import type { Pet, Reminder } from '@/contract/api.gen';
import { playHaptic } from '@/device/haptics';
import { sortByTime } from '@/domain/dates';
import { i18n } from '@/i18n/i18n';
import type { PagedQueryState } from '@/query/queryTypes';
import { petsQuery } from '@/services/pets';
import {
  buildReminderCompletion,
  doneRemindersQuery,
  openRemindersQuery,
} from '@/services/reminders';

import { useAccount } from './useAccount';
import { showToast, useAction } from './useAction';
import { usePagedList, useServerData } from './useServerData';

const DOUBLE_TAP_INTERVAL_MS = 300;

export interface ReminderWithPet extends Reminder {
  pet: Pet;
}

/** Open reminders and the loaded pages of done ones, soonest due first, for one pet or for all. */
export function useReminders(petId?: string): PagedQueryState<ReminderWithPet> {
  const pets = useServerData(petsQuery);
  const open = useServerData(openRemindersQuery);
  const done = usePagedList(doneRemindersQuery);

  const data = useMemo(() => {
    if (!pets.data || !open.data || !done.data) return undefined;
    const petsById = new Map(
      pets.data.filter((pet) => !petId || pet.id === petId).map((pet) => [pet.id, pet]),
    );
    // The two lists are fetched separately, so a reminder can briefly be in both. Done wins.
    const reminders = [
      ...new Map([...open.data, ...done.data].map((reminder) => [reminder.id, reminder])).values(),
    ];
    return sortByTime(reminders, (reminder) => reminder.dueAt).flatMap((reminder) => {
      const pet = petsById.get(reminder.petId);
      return pet ? [{ ...reminder, pet }] : [];
    });
  }, [pets.data, open.data, done.data, petId]);

  return {
    ...done,
    data,
    error: pets.error ?? open.error ?? done.error,
    refetch: async () => (await Promise.all([open.refetch(), done.refetch(), pets.refetch()]))[0],
  };
}

export function useReminderCompletion(): (reminder: ReminderWithPet) => void {
  const { outbox } = useAccount();
  return useAction(async ({ pet, ...reminder }: ReminderWithPet) => {
    await outbox.enqueueMutation(buildReminderCompletion(reminder));
    playHaptic();
    showToast(i18n.t('reminders.completed', { title: reminder.title, name: pet.name }));
    // The next row moves under the finger, where a double tap would complete it too.
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  }).run;
}
