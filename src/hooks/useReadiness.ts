import type { Href } from 'expo-router';

import type { Pet } from '@/contract/api.gen';
import { backupContactsQuery } from '@/services/backupContacts';
import { chipsQuery } from '@/services/chips';

import { useAlertChannels } from './useAlertChannels';
import { useActiveTags } from './usePetSummaries';
import { usePetRecords, useServerData } from './useServerData';

interface ReadinessStep {
  name: 'photo' | 'tag' | 'microchip' | 'alerts' | 'backupContact';
  isDone: boolean;
  /** The screen on which the step is done. */
  route: Href;
}

/** What helps a lost pet get home, most useful first. Undefined until all of it has loaded. */
export function useReadiness(pet: Pet): ReadinessStep[] | undefined {
  const activeTags = useActiveTags(pet.id);
  const chips = usePetRecords(chipsQuery, pet.id).data;
  const contacts = useServerData(backupContactsQuery).data;
  const channels = useAlertChannels();
  if (!activeTags || !chips || !contacts || !channels) return undefined;
  return [
    {
      name: 'tag',
      isDone: activeTags.length > 0,
      route: `/pets/${pet.id}/tags`,
    },
    {
      name: 'alerts',
      isDone: channels.push === 'working' || channels.sms === 'working',
      route: '/settings/alerts',
    },
    { name: 'photo', isDone: pet.coverPhotoId !== null, route: `/pets/${pet.id}/edit` },
    { name: 'microchip', isDone: chips.length > 0, route: `/pets/${pet.id}/microchip` },
    {
      name: 'backupContact',
      isDone: contacts.some((contact) => contact.state === 'confirmed'),
      route: '/settings/backup-contacts',
    },
  ];
}
