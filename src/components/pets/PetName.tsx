import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/layout';
import type { Pet } from '@/contract/api.gen';
import { countCodePoints } from '@/domain/text';

const LONG_NAME_LENGTH = 20;

interface PetNameProps extends Pick<ComponentProps<typeof AppText>, 'variant' | 'color' | 'role'> {
  pet: Pet;
}

/** The pet's name with its Safe or Lost badge, which moves below a long name. */
export function PetName({ pet, variant = 'heading', ...textProps }: PetNameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wraps gap="xs" style={styles.row}>
      <AppText
        {...textProps}
        variant={countCodePoints(pet.name) > LONG_NAME_LENGTH ? 'subheading' : variant}
      >
        {pet.name}
      </AppText>
      {pet.status === 'lost' ? (
        <Badge tone="danger" isSolid icon="alert-circle" label={t('pets.lost')} />
      ) : (
        <Badge tone="success" icon="shield-checkmark" label={t('pets.safe')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
