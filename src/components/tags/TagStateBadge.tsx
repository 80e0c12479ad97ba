import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { TagState } from '@/contract/api.gen';

interface TagStateBadgeProps {
  state: TagState;
}

export function TagStateBadge({ state }: TagStateBadgeProps): ReactNode {
  const { t } = useTranslation();
  return state === 'active' ? (
    <Badge tone="success" label={t('tags.active')} />
  ) : (
    <Badge label={t('tags.inactive')} />
  );
}
