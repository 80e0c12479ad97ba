import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { sortPets } from '@/domain/pets';
import { useReminders } from '@/hooks/useReminders';
import { useServerData } from '@/hooks/useServerData';
import { petsQuery } from '@/services/pets';

import { ReminderList } from './ReminderList';
import { ReminderSheet } from './ReminderSheet';

interface RemindersScreenProps {
  /** Absent on the tab that shows all pets. */
  petId?: string;
}

export function RemindersScreen({ petId }: RemindersScreenProps): ReactNode {
  const { t } = useTranslation();
  const query = useReminders(petId);
  const pets = sortPets(useServerData(petsQuery).data ?? []).filter(
    (pet) => !petId || pet.id === petId,
  );
  const [isAdding, setIsAdding] = useState(false);
  const addAction =
    pets.length > 0
      ? ({ icon: 'add', label: t('reminders.add'), onPress: () => setIsAdding(true) } as const)
      : ({ icon: 'add', label: t('pets.add'), onPress: () => router.push('/pets/new') } as const);

  return (
    <Screen
      title={t('reminders.title')}
      isTab={!petId}
      action={pets.length > 0 && <IconButton {...addAction} />}
    >
      <QueryContent query={query}>
        {(reminders) => <ReminderList query={query} reminders={reminders} addAction={addAction} />}
      </QueryContent>
      {isAdding && <ReminderSheet pets={pets} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
