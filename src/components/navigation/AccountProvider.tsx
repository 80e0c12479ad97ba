import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useEnvironment } from '@/device/environment';
import { AccountContext } from '@/hooks/useAccount';
import { type Account, openAccount } from '@/services/account';
import type { StoredSession } from '@/stores/sessionStore';

import { AccountTasks } from './AccountTasks';

interface AccountProviderProps {
  session: StoredSession;
  children: ReactNode;
}

/** Renders its children once the user's cache and queue have been read from storage. */
export function AccountProvider({ session, children }: AccountProviderProps): ReactNode {
  const { apiUrl, adapters } = useEnvironment();
  const { showBoundary } = useErrorBoundary();
  const [account, setAccount] = useState<Account | null>(null);

  useEffect(() => {
    const opening = openAccount({ apiUrl, adapters }, session);
    opening.then(setAccount, showBoundary);
    return () => void opening.then((openedAccount) => openedAccount.closeAccount(), showBoundary);
  }, [apiUrl, adapters, session, showBoundary]);

  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        <AccountTasks />
      </QueryClientProvider>
    </AccountContext>
  );
}
