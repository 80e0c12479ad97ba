import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

interface VisibilityBadgeProps {
  isPublic: boolean;
}

export function VisibilityBadge({ isPublic }: VisibilityBadgeProps): ReactNode {
  const { t } = useTranslation();
  return isPublic ? (
    <Badge tone="primary" icon="eye-outline" label={t('pets.public')} />
  ) : (
    <Badge icon="lock-closed-outline" label={t('pets.private')} />
  );
}
