import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SpeciesArt } from '@/components/art/SpeciesArt';
import { FieldFrame } from '@/components/forms/FieldFrame';
import type { FormFieldProps } from '@/components/forms/fieldProps';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { speciesValues } from '@/contract/api.gen';
import { RADII, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import type { PetFormValues } from '@/validation/petForms';

export function SpeciesField({
  control,
  label,
  accessory,
}: FormFieldProps<PetFormValues>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { field } = useController({ control, name: 'species' });
  return (
    <FieldFrame label={label} accessory={accessory}>
      <Row role="radiogroup" aria-label={label} wraps gap="sm">
        {speciesValues.map((species) => {
          const isSelected = species === field.value;
          const tileColors = isSelected
            ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
            : { borderColor: colors.border, backgroundColor: colors.surface };
          return (
            <Touchable
              key={species}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(species)}
              style={[styles.tile, tileColors]}
            >
              <SpeciesArt species={species} size={40} />
              <AppText variant="badge">{t(`species.${species}`)}</AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADII.input,
  },
});
