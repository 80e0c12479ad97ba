import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { configureGoogleSignIn } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const config = { googleWebClientId: 'web', googleIosClientId: 'ios' };

it('is unavailable without a client id', () => {
  expect(configureGoogleSignIn({})).toBeNull();
});

it.each([
  [{ type: 'success', data: { idToken: 'id-token' } }, 'id-token'],
  [{ type: 'cancelled', data: null }, null],
])('resolves the response %j to %j', async (response, expected) => {
  GoogleSignin.signIn.mockResolvedValue(response);

  expect(await configureGoogleSignIn(config)()).toBe(expected);
});

it('fails without Play services', async () => {
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('PLAY_SERVICES_NOT_AVAILABLE'));

  await expect(configureGoogleSignIn(config)()).rejects.toThrow('PLAY_SERVICES_NOT_AVAILABLE');
});
