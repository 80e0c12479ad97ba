import { create } from 'zustand';

import type { SecureStorageAdapter } from '@/device/adapters';

const SESSION_KEY = 'pawhail.session';

export interface StoredSession {
  token: string;
  userId: string;
}

interface SessionState {
  /** Undefined until secure storage has been read. */
  session: StoredSession | null | undefined;
  /** Whether the server ended the last session, rather than the user. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  session: undefined,
  hasExpired: false,
}));

/** Needs no connection, so starting offline keeps the user signed in. */
export async function restoreSession(storage: SecureStorageAdapter): Promise<void> {
  // An unreadable keychain entry leads to the sign-in screen, where a new session replaces it.
  const value = await storage.getItem(SESSION_KEY).catch(() => null);
  useSessionStore.setState({ session: value ? (JSON.parse(value) as StoredSession) : null });
}

export async function startSession(
  storage: SecureStorageAdapter,
  session: StoredSession,
): Promise<void> {
  await storage.setItem(SESSION_KEY, JSON.stringify(session));
  useSessionStore.setState({ session, hasExpired: false });
}

export async function endSession(
  storage: SecureStorageAdapter,
  hasExpired: boolean,
): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired });
  await storage.deleteItem(SESSION_KEY);
}
