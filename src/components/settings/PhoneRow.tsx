import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { User } from '@/contract/api.gen';
import { formatPhone } from '@/i18n/format';

interface PhoneRowProps {
  user: User;
}

export function PhoneRow({ user }: PhoneRowProps): ReactNode {
  const { t } = useTranslation();
  const badge = user.phoneVerified ? (
    <Badge tone="success" icon="checkmark" label={t('phone.verified')} />
  ) : (
    <Badge tone="warning" label={t('phone.unverified')} />
  );
  return (
    <ListRow
      icon="call-outline"
      title={user.phone ? formatPhone(user.phone) : t('phone.add')}
      subtitle={t('phone.purpose')}
      trailing={user.phone && badge}
      onPress={() => router.push('/settings/phone')}
    />
  );
}
