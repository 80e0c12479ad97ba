import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/design/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './layout';

interface EmptyStateProps {
  /** Art, or the icon of a tinted circle. */
  image: ReactElement | IconName;
  tone?: Tone;
  title: string;
  text: string;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({ image, tone, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <Column style={styles.container}>
      {typeof image === 'string' ? <IconTile icon={image} tone={tone} isLarge /> : image}
      <AppText role="heading" variant="heading" isCentered style={styles.spaced}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {text}
      </AppText>
      {action && (
        <View style={[styles.spaced, styles.action]}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  spaced: { marginTop: SPACING.md },
  action: { minWidth: 232, maxWidth: '100%' },
});
