import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADII, type Tone } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';

interface BadgeProps {
  label: string;
  /** Without a tone, the badge is a neutral outline. */
  tone?: Tone;
  icon?: IconName;
  isSolid?: boolean;
}

function getBadgeColors(
  tone: Tone | undefined,
  isSolid?: boolean,
): Record<'background' | 'border' | 'content', ColorName> {
  if (!tone) return { background: 'surface', border: 'border', content: 'textSecondary' };
  if (isSolid) return { background: tone, border: tone, content: 'onPrimary' };
  return { background: `${tone}Container`, border: `${tone}Container`, content: tone };
}

export function Badge({ label, tone, icon, isSolid }: BadgeProps): ReactNode {
  const colors = useColors();
  const { background, border, content } = getBadgeColors(tone, isSolid);
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: colors[background], borderColor: colors[border] }]}
    >
      {icon && <Icon name={icon} color={content} size={13} />}
      <AppText variant="badge" color={content}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
