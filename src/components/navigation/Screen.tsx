import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/layout';
import { SIZES, SPACING } from '@/design/tokens';
import { useColors } from '@/design/useColors';
import { goBack } from '@/hooks/navigation';

import { OfflineBar } from './OfflineBar';

interface ScreenProps {
  title: string;
  /** A tab's screen has a large title and no back button. */
  isTab?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, isTab, action, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  return (
    <Column gap="none" fills style={{ backgroundColor: colors.background }}>
      <Row style={[styles.header, { paddingTop, backgroundColor: colors.surface }]}>
        {!isTab && <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          isCentered={!isTab}
          fills
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </Row>
      <OfflineBar />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  action: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
});
