import { QueryClient } from '@tanstack/react-query';

import type { FileAdapter } from '@/device/adapters';
import type { Environment } from '@/device/environment';
import { ApiClient } from '@/network/ApiClient';
import { startCachePersistence } from '@/query/cachePersistence';
import { createQueryClient } from '@/query/queryClient';
import { ScopedStorage } from '@/query/ScopedStorage';
import { MutationStore } from '@/queue/MutationStore';
import { Outbox } from '@/queue/Outbox';
import { createMutationTransport } from '@/queue/transport';
import { endSession, type StoredSession } from '@/stores/sessionStore';

import { NotificationScheduler } from './NotificationScheduler';

/** Everything that belongs to the signed-in user on this phone. */
export interface Account extends StoredSession {
  api: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  files: FileAdapter;
  /** All of this user's AsyncStorage entries. */
  storage: ScopedStorage;
  notificationScheduler: NotificationScheduler;
  /** Stops all activity and keeps the stored data for this user's next session. */
  closeAccount: () => void;
  /** Erases the cache, queued edits, files, notifications and session from this phone. */
  eraseLocalData: () => Promise<void>;
}

/** Restores the user's cache and queued edits, and starts sending those. It needs no connection. */
export async function openAccount(
  { apiUrl, adapters }: Environment,
  session: StoredSession,
): Promise<Account> {
  const { token, userId } = session;
  const { files, secureStorage } = adapters;
  let isOpen = true;
  const api = new ApiClient(apiUrl, {
    token,
    onExpired: () => {
      // A late response to a closed account must not end the next session.
      if (!isOpen) return;
      closeAccount();
      void endSession(secureStorage, true);
    },
  });

  const storagePrefix = `pawhail/${userId}/`;
  const storage = new ScopedStorage(storagePrefix);
  const queryClient = createQueryClient();
  const store = new MutationStore(new ScopedStorage(`${storagePrefix}mutations/`));
  const [cache] = await Promise.all([
    startCachePersistence(queryClient, new ScopedStorage(`${storagePrefix}cache/`)),
    store.loadMutations(),
  ]);
  const outbox = new Outbox(
    userId,
    store,
    files,
    createMutationTransport({ userId, api, files, store, queryClient, cache }),
  );
  const stopSending = outbox.startSending();
  const notificationScheduler = new NotificationScheduler(adapters.notifications);

  function closeAccount(): void {
    isOpen = false;
    stopSending();
    cache.stopPersisting();
  }

  async function eraseLocalData(): Promise<void> {
    closeAccount();
    await endSession(secureStorage, false);
    await cache.waitForWrites();
    await Promise.all([
      storage.removeAllItems(),
      files.deleteDirectory(userId),
      notificationScheduler.replaceSchedule([]),
    ]);
  }

  return {
    ...session,
    api,
    queryClient,
    outbox,
    files,
    storage,
    notificationScheduler,
    closeAccount,
    eraseLocalData,
  };
}
