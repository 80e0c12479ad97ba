import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/design/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <Row style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Row wraps fills gap="xs">
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
        {trailing}
      </Row>
      {onPress && !trailing && <Icon name="chevron-forward" color="textSecondary" size={18} />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  texts: { flexGrow: 1, flexBasis: 124, paddingRight: SPACING.xs },
});
