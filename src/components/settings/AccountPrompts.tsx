import dayjs from 'dayjs';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getCurrentInstant } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { useNow } from '@/hooks/useDeviceState';
import { useEnqueue } from '@/hooks/useEnqueue';
import { useServerData } from '@/hooks/useServerData';
import { formatPhone } from '@/i18n/format';
import { petsQuery } from '@/services/pets';
import { buildUserUpdate, userQuery } from '@/services/user';

import { DisplayNameSheet } from './DisplayNameSheet';

const CONTACT_CHECK_INTERVAL_MONTHS = 6;

/** The questions above the pet list: a missing display name, and the periodic contact check. */
export function AccountPrompts(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const enqueue = useEnqueue();
  const user = useServerData(userQuery).data;
  const pets = useServerData(petsQuery).data ?? [];
  const [isEditingName, setIsEditingName] = useState(false);
  if (!user) return null;

  const isContactCheckDue =
    dayjs(now).diff(user.contactsConfirmedAt, 'month') >= CONTACT_CHECK_INTERVAL_MONTHS;
  const phones = new Set(
    [user.phone, ...pets.map((pet) => pet.contact.phone)].flatMap((phone) =>
      phone ? [formatPhone(phone)] : [],
    ),
  );
  return (
    <>
      {!user.displayName && (
        <Notice
          icon="hand-left-outline"
          text={t('prompts.name')}
          actions={[{ label: t('prompts.addName'), onPress: () => setIsEditingName(true) }]}
        />
      )}
      {isContactCheckDue && (
        <Notice
          icon="call-outline"
          tone="warning"
          title={t('prompts.contactCheck')}
          text={joinDetails([...phones, user.email])}
          actions={[
            { label: t('prompts.update'), onPress: () => router.push('/settings/contact-details') },
            {
              label: t('prompts.confirm'),
              onPress: () =>
                enqueue(buildUserUpdate(user, { contactsConfirmedAt: getCurrentInstant() })),
            },
          ]}
        />
      )}
      {isEditingName && <DisplayNameSheet user={user} onClose={() => setIsEditingName(false)} />}
    </>
  );
}
