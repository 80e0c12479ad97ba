import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Pet } from '@/contract/api.gen';
import { useStatusToggle } from '@/hooks/useStatusToggle';

interface StatusButtonProps extends Pick<ComponentProps<typeof Button>, 'isCompact' | 'fills'> {
  pet: Pet;
}

export function StatusButton({ pet, ...buttonProps }: StatusButtonProps): ReactNode {
  const { t } = useTranslation();
  const toggleStatus = useStatusToggle(pet);
  return pet.status === 'lost' ? (
    <Button
      {...buttonProps}
      variant="secondary"
      icon="home-outline"
      label={t('statusChange.safe.action')}
      onPress={toggleStatus}
    />
  ) : (
    <Button
      {...buttonProps}
      variant="dangerSecondary"
      icon="megaphone-outline"
      label={t('statusChange.lost.action')}
      onPress={toggleStatus}
    />
  );
}
