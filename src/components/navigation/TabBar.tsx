import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES, SPACING, TOP_EDGE_SHADOW } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { usePendingMutations } from '@/hooks/usePendingMutations';
import { useServerData } from '@/hooks/useServerData';
import { unreadCountsQuery } from '@/services/user';

const TABS = [
  { name: 'index', icon: 'paw' },
  { name: 'alerts', icon: 'notifications' },
  { name: 'reminders', icon: 'calendar' },
  { name: 'community', icon: 'people' },
  { name: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const unreadCounts = useServerData(unreadCountsQuery).data;
  const counts: Record<string, number | undefined> = {
    alerts: unreadCounts?.alerts,
    community: unreadCounts?.messages,
    settings: usePendingMutations().filter((mutation) => mutation.rejection).length,
  };

  return (
    <Row
      role="tablist"
      gap="none"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, SPACING.sm) },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={counts[name] ? `${label}, ${counts[name]}` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
              <CountBadge count={counts[name]} />
            </View>
            <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    boxShadow: TOP_EDGE_SHADOW,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  icon: { width: SIZES.touchTarget, alignItems: 'center' },
});
