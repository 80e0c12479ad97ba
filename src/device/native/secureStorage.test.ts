import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { restoreSession, startSession, useSessionStore } from '@/stores/sessionStore';

import { SESSION } from '../../../test/support/records';
import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store');

it('restores the session from the keychain', async () => {
  getItemAsync.mockResolvedValue(JSON.stringify(SESSION));

  await restoreSession(nativeSecureStorage);

  expect(useSessionStore.getState().session).toEqual(SESSION);
});

it('starts signed out when the keychain denies access', async () => {
  getItemAsync.mockRejectedValue(new Error('could not decrypt the value'));

  await restoreSession(nativeSecureStorage);

  expect(useSessionStore.getState().session).toBeNull();
});

it('fails to sign in when the session cannot be stored', async () => {
  setItemAsync.mockRejectedValue(new Error('keychain is unavailable'));

  await expect(startSession(nativeSecureStorage, SESSION)).rejects.toThrow(
    'keychain is unavailable',
  );
});
