import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { platformSignIn } from '@/device/platformSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
    Error: { CANCELED: '1001' },
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  isErrorWithCode: (error) => 'code' in error,
  GoogleSignin: Object.fromEntries(
    ['configure', 'hasPlayServices', 'signIn', 'signOut', 'clearCachedAccessToken'].map((name) => [
      name,
      jest.fn(async () => null),
    ]),
  ),
}));

const clientIds = { web: 'web-id', ios: 'ios-id' };
const prove = (provider) =>
  platformSignIn({ provider, clientIds }).prove(async () => ({ nonce: 'raw', hash: 'hashed' }));

test('Apple is given the server’s nonce, and asked for no name', async () => {
  jest
    .mocked(appleAuth.performRequest)
    .mockResolvedValueOnce({ identityToken: 'token', authorizationCode: 'code' })
    .mockRejectedValueOnce({ code: '1001' })
    .mockRejectedValueOnce({ code: '1004' });
  expect(await prove('apple')).toEqual({
    provider: 'apple',
    idToken: 'token',
    nonce: 'raw',
    authorizationCode: 'code',
  });
  expect(appleAuth.performRequest).toHaveBeenCalledWith({
    requestedOperation: 1,
    requestedScopes: [0],
    nonce: 'raw',
  });
  expect(await prove('apple')).toBeNull();
  await expect(prove('apple')).rejects.toEqual({ code: '1004' });
});

test('Google’s token is taken out of its cache, since the server accepts it once', async () => {
  jest
    .mocked(GoogleSignin.signIn)
    .mockResolvedValueOnce({ type: 'success', data: { idToken: 'token' } })
    .mockResolvedValueOnce({ type: 'cancelled', data: null });
  expect(await prove('google')).toEqual({ provider: 'google', idToken: 'token' });
  expect(GoogleSignin.clearCachedAccessToken).toHaveBeenCalledWith('token');
  expect(await prove('google')).toBeNull();
});

test('a provider is not offered on a phone that has no client id', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(platformSignIn({ provider: 'google', clientIds })).toBeNull();
});
