import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { PhoneRow } from '@/components/settings/PhoneRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { User } from '@/contract/api.gen';
import { getCurrentInstant } from '@/domain/dates';
import { sortPets } from '@/domain/pets';
import { joinDetails } from '@/domain/text';
import { goBack } from '@/hooks/navigation';
import { useEnqueue } from '@/hooks/useEnqueue';
import { useServerData } from '@/hooks/useServerData';
import { formatPhone } from '@/i18n/format';
import { petsQuery } from '@/services/pets';
import { buildUserUpdate, userQuery } from '@/services/user';

/** Every place that holds a way to reach the owner, for the periodic check. */
export default function ContactDetailsRoute(): ReactNode {
  const { t } = useTranslation();
  const enqueue = useEnqueue();
  const pets = sortPets(useServerData(petsQuery).data ?? []);

  function confirmDetails(user: User): void {
    enqueue(buildUserUpdate(user, { contactsConfirmedAt: getCurrentInstant() }));
    goBack();
  }

  return (
    <Screen title={t('contacts.title')}>
      <QueryContent query={useServerData(userQuery)}>
        {(user) => (
          <ScrollContent
            footer={<Button label={t('contacts.confirm')} onPress={() => confirmDetails(user)} />}
          >
            <ListGroup>
              <PhoneRow user={user} />
              <ListRow
                icon="people-outline"
                title={t('backups.title')}
                onPress={() => router.push('/settings/backup-contacts')}
              />
            </ListGroup>
            <ListGroup>
              {pets.map((pet) => (
                <ListRow
                  key={pet.id}
                  leading={<PetAvatar pet={pet} size={40} />}
                  title={pet.name}
                  subtitle={
                    joinDetails([
                      pet.contact.phone && formatPhone(pet.contact.phone),
                      pet.contact.email,
                    ]) || t('pets.addPhone')
                  }
                  onPress={() => router.push(`/pets/${pet.id}/edit`)}
                />
              ))}
            </ListGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
