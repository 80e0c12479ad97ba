import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { SPACING } from '@/design/tokens';
import { showErrorToast } from '@/hooks/useAction';
import { ApiClient } from '@/network/ApiClient';
import { startSession, type StoredSession, useSessionStore } from '@/stores/sessionStore';

import { browserAdapters } from './adapters/adapters';

const DEMO_EMAIL = 'demo@example.com';
const POLL_INTERVAL_MS = 1500;

interface PreviewToolbarProps {
  apiUrl: string;
}

/** The sign-in code that the dev server sent last. */
function useLatestCode(apiUrl: string, isEnabled: boolean): string | undefined {
  const [code, setCode] = useState<string>();
  useEffect(() => {
    if (!isEnabled) return;
    async function fetchCode(): Promise<string | undefined> {
      const response = await fetch(`${apiUrl}/dev/deliveries`, {
        headers: { Accept: 'application/json' },
      });
      const { items } = (await response.json()) as { items: { title: string }[] };
      return items.map((item) => /\d{6}$/.exec(item.title)?.[0]).findLast(Boolean);
    }
    const timer = setInterval(
      () => void fetchCode().then(setCode, () => setCode(undefined)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [apiUrl, isEnabled]);
  return code;
}

/** Floats over the sign-in screen: the demo account, and where a new account's code arrives. */
export function PreviewToolbar({ apiUrl }: PreviewToolbarProps): ReactNode {
  const isSignedOut = useSessionStore((state) => state.session === null);
  const code = useLatestCode(apiUrl, isSignedOut);
  if (!isSignedOut) return null;

  async function openDemoAccount(): Promise<void> {
    const session = await new ApiClient(apiUrl).sendRequest<StoredSession>({
      method: 'post',
      url: '/dev/sessions',
      query: { email: DEMO_EMAIL },
    });
    await browserAdapters.notifications.requestPermission();
    await startSession(browserAdapters.secureStorage, session);
  }

  return (
    <Row wraps gap="sm" style={styles.toolbar}>
      <Button
        isCompact
        variant="secondary"
        label="Open demo account"
        onPress={() => void openDemoAccount().catch(showErrorToast)}
      />
      <Button
        isCompact
        variant="secondary"
        label={code ? `Inbox: ${code}` : 'Inbox'}
        onPress={() => window.open(`${apiUrl}/dev/deliveries`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', top: SPACING.md, left: 0, right: 0, justifyContent: 'center' },
});
