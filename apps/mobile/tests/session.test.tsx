import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { call, setCredentials } from '@/api/client';
import { signInWithCode, useMailedCode } from '@/features/account/signIn/mailedCode';
import { openAccount } from '@/state/openAccount';
import { readSavedSession } from '@/state/savedSession';
import { useSession } from '@/state/session';
import { beginSession, resumeSession } from '@/state/signIn';

const mockKeychain = { items: new Map<string, string>(), locked: false };

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getAllGenericPasswordServices: async () => [...mockKeychain.items.keys()],
  resetGenericPassword: async ({ service }) => mockKeychain.items.delete(service),
  setGenericPassword: async (_, password, { service }) => mockKeychain.items.set(service, password),
  getGenericPassword: async ({ service }) => {
    if (mockKeychain.locked) throw new Error('User interaction is not allowed.');
    return mockKeychain.items.has(service) && { password: mockKeychain.items.get(service) };
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@/device/locale', () => ({
  deviceTimeZone: () => 'Europe/Istanbul',
  deviceLanguage: () => 'tr',
}));
jest.mock('@/state/openAccount', () => ({
  openAccount: jest.fn(async () => {}),
  closeAccount: async () => {},
}));
jest.mock('@/api/client', () => ({
  setCredentials: jest.fn(),
  call: jest.fn(() => Promise.reject({ code: 'offline' })),
}));

const user = { id: 'reader', nickname: 'kitapkurdu' };

async function startApp() {
  await act(async () => useSession.setState(useSession.getInitialState(), true));
  jest.mocked(openAccount).mockClear();
  const { result } = renderHook(() => useSession());
  await act(resumeSession);
  return result.current;
}

beforeEach(() => beginSession({ token: 'secret', user }));

test('a signed-in reader starts with no network', async () => {
  expect(await startApp()).toMatchObject({ phase: 'ready', user });
  expect(openAccount).toHaveBeenCalledWith(user.id);
});

test('a reinstall does not inherit the token that iOS kept', async () => {
  await createAsyncStorage('installation').clear();
  expect(await startApp()).toMatchObject({ phase: 'signedOut', user: null });
  expect(mockKeychain.items.size).toBe(0);
});

test('a keychain that cannot be read signs nobody out', async () => {
  mockKeychain.locked = true;
  expect(await startApp()).toMatchObject({ phase: 'failed' });
  mockKeychain.locked = false;
  expect(await startApp()).toMatchObject({ phase: 'ready', user });
});

test('a refused reader asks for their former id, and nobody else does', async () => {
  await beginSession({ token: 'secret', user: { ...user, email: 'okur@example.org' } });
  jest.mocked(setCredentials).mock.lastCall[0].onRejected();
  await waitFor(async () => expect((await readSavedSession()).current).toBeNull());

  for (const [email, formerId] of [['okur@example.org', user.id], ['konuk@example.org']]) {
    useMailedCode.setState({ email });
    await expect(signInWithCode('123456')).rejects.toEqual({ code: 'offline' });
    expect(jest.mocked(call).mock.lastCall[1].body).toMatchObject({ email, formerId });
  }
});
