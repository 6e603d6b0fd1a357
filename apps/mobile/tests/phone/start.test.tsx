import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { system } from '../doubles/raftaSystem';
import { sessionOf } from './device';
import './nativeModules';
import './hermes';

jest.useFakeTimers();
globalThis.__DEV__ = false;

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

test(`the shipped entry starts on ${Platform.OS} with only what Hermes has`, async () => {
  expect(Platform.OS).toBe(process.env.RAFTA_PLATFORM ?? 'ios');
  expect([globalThis.crypto, Intl.PluralRules]).toEqual([undefined, undefined]);

  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const App = register.mock.calls.find(([name]) => name === 'Rafta')[1]();
  render(<App />);
  await settle();
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: /e-mail/i })).toBeOnTheScreen();

  await act(() => require('@/state/signIn').beginSession(sessionOf('deniz')));
  await settle();
  expect(screen.getByText('WAITING FOR YOUR BOOKS')).toBeOnTheScreen();

  const entityId = require('@rafta/logic/ids').newId();
  const set = { title: 'İnce Memed', status: 'reading' };
  await act(() => require('@/state/save').save(() => [{ entity: 'book', entityId, set }]));
  await settle();
  expect(screen.getByText('1 BOOK · 0 ROOMS')).toBeOnTheScreen();
  expect(system.snapshot.book.headline).toBe('İnce Memed');

  for (const tab of ['Reading', 'Librarian', 'Community', 'Me']) await press('tab', tab);
  await press('button', /^Settings/);
  const GOAL = /^Show today’s goal/;
  if (Platform.OS === 'ios') return expect(screen.queryByText(GOAL)).toBeNull();

  const { getNotificationSettings } = NativeModules.NotifeeApiModule;
  getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });
  await press('switch', GOAL);
  expect(screen.getByText(/To see your goal there/)).toBeOnTheScreen();
  expect(system.snapshot.goalOnLockScreen).toBe(false);

  getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
  await press('switch', GOAL);
  expect(system.snapshot.goalOnLockScreen).toBe(true);
}, 600_000);
