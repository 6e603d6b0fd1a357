import { act, renderHook } from '@testing-library/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { openAccount } from '../src/state/openAccount';
import { useSession } from '../src/state/session';
import { beginSession, resumeSession } from '../src/state/signIn';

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
jest.mock('../src/state/openAccount', () => ({ openAccount: jest.fn(async () => {}) }));
jest.mock('../src/api/client', () => ({
  setCredentials: () => {},
  call: () => Promise.reject({ code: 'offline' }),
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
