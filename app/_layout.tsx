import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorState } from '@/components/ui/ErrorState';
import { ToastHost } from '@/components/ui/ToastHost';
import { useColors } from '@/design/useColors';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useSessionStore } from '@/stores/sessionStore';

export default function RootLayout(): ReactNode {
  useAppStartup();
  const { background } = useColors();
  const session = useSessionStore((state) => state.session);
  const isSessionKnown = session !== undefined;

  useEffect(() => {
    if (isSessionKnown) void hideAsync();
  }, [isSessionKnown]);

  if (!isSessionKnown) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style="auto" />
      <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
        <KeyboardProvider>
          <ErrorBoundary
            fallbackRender={({ error, resetErrorBoundary }) => (
              <ErrorState error={error} onRetry={resetErrorBoundary} />
            )}
          >
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
              <Stack.Protected guard={session !== null}>
                <Stack.Screen name="(app)" />
              </Stack.Protected>
              <Stack.Protected guard={session === null}>
                <Stack.Screen name="(auth)/sign-in" />
              </Stack.Protected>
            </Stack>
          </ErrorBoundary>
        </KeyboardProvider>
      </ThemeProvider>
      <ConfirmDialog />
      <ToastHost />
    </GestureHandlerRootView>
  );
}
