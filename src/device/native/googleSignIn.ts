import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { BuildConfig } from '@/config/buildConfig';
import type { DeviceAdapters } from '@/device/adapters';

export function configureGoogleSignIn({
  googleWebClientId,
  googleIosClientId,
}: BuildConfig): DeviceAdapters['requestGoogleIdToken'] {
  if (!googleWebClientId || (Platform.OS === 'ios' && !googleIosClientId)) return null;
  // The web client id becomes the token's audience, which the server checks.
  GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });

  return async () => {
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return null;
    // Pawhail keeps its own session, and the next sign-in should offer the account chooser again.
    await GoogleSignin.signOut();
    return response.data.idToken;
  };
}
