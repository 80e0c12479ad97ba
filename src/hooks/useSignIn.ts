import { useMemo } from 'react';

import type { Session } from '@/contract/api.gen';
import { useEnvironment } from '@/device/environment';
import { getDeviceLocale, getDeviceRegion } from '@/i18n/i18n';
import { ApiClient } from '@/network/ApiClient';
import { startSession } from '@/stores/sessionStore';

interface SignIn {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
  /** Null in a build without Google sign-in. */
  signInWithGoogle: (() => Promise<void>) | null;
}

export function useSignIn(): SignIn {
  const { apiUrl, adapters } = useEnvironment();
  const { requestGoogleIdToken, secureStorage } = adapters;
  const api = useMemo(() => new ApiClient(apiUrl), [apiUrl]);
  const locale = getDeviceLocale();
  const units = getDeviceRegion() === 'US' ? 'lb' : 'kg';
  const saveSession = ({ token, user }: Session): Promise<void> =>
    startSession(secureStorage, { token, userId: user.id });

  return {
    requestCode: (email) => api.callOperation('post', '/auth/code', { body: { email, locale } }),
    verifyCode: async (email, code) =>
      saveSession(
        await api.callOperation('post', '/auth/verify', { body: { email, code, locale, units } }),
      ),
    signInWithGoogle:
      requestGoogleIdToken &&
      (async () => {
        const idToken = await requestGoogleIdToken();
        if (idToken)
          await saveSession(
            await api.callOperation('post', '/auth/google', { body: { idToken, locale, units } }),
          );
      }),
  };
}
