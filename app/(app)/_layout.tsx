import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountProvider } from '@/components/navigation/AccountProvider';
import { useSessionStore } from '@/stores/sessionStore';

/** A screen opened by a link or a notification has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactNode {
  const session = useSessionStore((state) => state.session);
  if (!session) return null;
  return (
    <AccountProvider key={session.token} session={session}>
      <Stack screenOptions={{ headerShown: false }} />
    </AccountProvider>
  );
}
