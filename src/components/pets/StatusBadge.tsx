import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { PetStatus } from '@/contract/api.gen';

interface StatusBadgeProps {
  status: PetStatus;
}

export function StatusBadge({ status }: StatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  return status === 'lost' ? (
    <Badge tone="danger" isSolid icon="alert-circle" label={t('pets.lost')} />
  ) : (
    <Badge tone="success" icon="shield-checkmark" label={t('pets.safe')} />
  );
}
