import { createAsyncStorage as mockStorage } from '@react-native-async-storage/async-storage/jest';
import { resetSystem } from '../doubles/raftaSystem';

const mockDevice = { zone: 'Europe/Istanbul', secrets: new Map(), installation: 0 };

/** A phone with no network. What it stores outlives `killApp`. */
export const device = mockDevice;

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: (name) => mockStorage(`${mockDevice.installation}/${name}`),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getAllGenericPasswordServices: async () => [],
  setGenericPassword: async (_, password, { service }) =>
    mockDevice.secrets.set(service, { password }),
  getGenericPassword: async ({ service }) => mockDevice.secrets.get(service) ?? false,
}));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({ languageTag: 'en' }),
  getTimeZone: () => mockDevice.zone,
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

globalThis.XMLHttpRequest = class {
  open() {}
  setRequestHeader() {}
  send() {
    this.onerror();
  }
};

export function killApp() {
  jest.clearAllTimers();
  jest.resetModules();
}

export function reinstall() {
  killApp();
  resetSystem();
  device.zone = 'Europe/Istanbul';
  device.secrets.clear();
  device.installation += 1;
}

export const sessionOf = (id) => ({
  token: `token-of-${id}`,
  user: {
    id,
    nickname: id,
    email: `${id}@rafta.example`,
    plan: 'pro_life',
    planExpiresAt: null,
    trialStartedAt: '2026-01-01T00:00:00.000Z',
    timeZone: device.zone,
  },
});
