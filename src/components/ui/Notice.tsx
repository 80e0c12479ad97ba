import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, type Tone } from '@/design/tokens';
import { useColors } from '@/design/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Touchable } from './Touchable';

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  icon: IconName;
  text: string;
  title?: string;
  tone?: Tone;
  actions?: NoticeAction[];
}

export function Notice({
  icon,
  text,
  title,
  tone = 'primary',
  actions = [],
}: NoticeProps): ReactNode {
  return (
    <Row
      wraps
      gap="none"
      style={[styles.notice, { backgroundColor: useColors()[`${tone}Container`] }]}
    >
      <Row style={styles.message}>
        <Icon name={icon} color={tone} />
        <AppText color={tone} fills>
          {title && (
            <AppText variant="bodyStrong" color={tone}>
              {title}{' '}
            </AppText>
          )}
          {text}
        </AppText>
      </Row>
      <Row wraps gap="none" style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} onPress={() => onPress()} style={styles.action}>
            <AppText variant="bodyStrong" color={tone}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', paddingHorizontal: SPACING.md, borderRadius: RADII.input },
  message: { flexGrow: 1, flexBasis: 220, paddingVertical: SPACING.md },
  actions: { maxWidth: '100%', justifyContent: 'flex-end' },
  action: { paddingLeft: SPACING.lg },
});
