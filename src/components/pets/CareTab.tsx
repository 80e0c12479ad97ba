import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Pet } from '@/contract/api.gen';
import { joinDetails } from '@/domain/text';
import { useNow } from '@/hooks/useDeviceState';
import { useLatestWeight, useNextReminder } from '@/hooks/usePetSummaries';
import { usePetRecords } from '@/hooks/useServerData';
import { formatDay } from '@/i18n/format';
import { documentsQuery } from '@/services/documents';

interface CareTabProps {
  pet: Pet;
}

export function CareTab({ pet }: CareTabProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const reminder = useNextReminder(pet.id);
  const weight = useLatestWeight(pet.id);
  const documentCount = usePetRecords(documentsQuery, pet.id).data?.length;
  return (
    <ListGroup>
      <ListRow
        icon="alarm-outline"
        title={t('reminders.title')}
        subtitle={
          reminder ? joinDetails([reminder.title, reminder.dueText]) : t('reminders.invitation')
        }
        onPress={() => router.push(`/pets/${pet.id}/reminders`)}
      />
      <ListRow
        icon="scale-outline"
        title={t('weights.title')}
        subtitle={
          weight
            ? joinDetails([weight.text, formatDay(weight.measuredOn, now)])
            : t('weights.invitation')
        }
        onPress={() => router.push(`/pets/${pet.id}/weight`)}
      />
      <ListRow
        icon="document-text-outline"
        title={t('documents.title')}
        subtitle={
          documentCount ? t('documents.count', { count: documentCount }) : t('documents.invitation')
        }
        onPress={() => router.push(`/pets/${pet.id}/documents`)}
      />
    </ListGroup>
  );
}
