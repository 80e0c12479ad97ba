import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { type TagColour, tagColourValues } from '@/contract/api.gen';
import { RADII, SIZES, TAG_COLORS } from '@/design/tokens';
import { useColors } from '@/design/useColors';

interface ColourPickerProps {
  value: TagColour;
  onChange: (colour: TagColour) => void;
}

export function ColourPicker({ value, onChange }: ColourPickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row role="radiogroup" aria-label={t('petFields.colour')} gap="xs">
      {tagColourValues.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-label={t(`tagColours.${colour}`)}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={[
            styles.ring,
            { borderColor: colour === value ? colors.primary : colors.transparent },
          ]}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: TAG_COLORS[colour], borderColor: colors.inputBorder },
            ]}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZES.touchTarget,
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADII.full,
  },
  swatch: {
    width: 34,
    height: 34,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.full,
  },
});
