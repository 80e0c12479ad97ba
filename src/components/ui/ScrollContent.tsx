import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/design/tokens';
import type { QueryState } from '@/query/queryTypes';

import { FooterBar } from './FooterBar';
import { Column } from './layout';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the focused field, and a button below it, above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface ScrollContentProps {
  /** Enables pull to refresh. */
  query?: Pick<QueryState<unknown>, 'refetch'>;
  /** Scrolls with the content, without its margins. */
  hero?: ReactNode;
  /** Stays at the bottom of the screen, or above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollContent({ query, hero, footer, children }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query);
  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        {hero}
        <Column
          style={[
            styles.container,
            { padding: SPACING.lg, marginBottom: footer ? 0 : insets.bottom },
          ]}
        >
          {children}
        </Column>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <FooterBar>{footer}</FooterBar>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
