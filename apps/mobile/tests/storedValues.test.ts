import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { device, sessionOf } from './phone/device';

test('settings, the session, the timer and drafts open as 0.1.1 stored them, and are saved alike', async () => {
  const [shared, own] = ['0/device', '0/account-deniz'].map(createAsyncStorage);
  const session = { current: sessionOf('deniz'), retired: ['old'] };
  const timer = { sessionId: 's', bookId: 'b', title: 'Kar', stretches: [], runningSince: 5 };
  const draft = { entity: 'note', bookId: 'b', values: { text: 'Yarım kalan' } };
  const settings = '{"state":{"scheme":"light","accent":"amber","language":"tr"},"version":0}';
  device.secrets.set('rafta.session', { password: JSON.stringify(session) });
  await shared.setItem('settings', settings);
  await own.setItem('timer', JSON.stringify(timer));
  await own.setItem('draft/note/b', JSON.stringify(draft));

  const { useSettings } = require('@/state/settings');
  const { amendTimer, timerLoaded, useTimer } = require('@/state/timer');
  const { listDrafts, readDraft } = require('@/features/writing/drafts');
  require('@/state/session').useSession.setState({ phase: 'ready', user: session.current.user });
  await Promise.all([useSettings.loaded, timerLoaded()]);

  expect(await require('@/state/savedSession').readSavedSession()).toEqual(session);
  expect(useSettings.getState()).toEqual(JSON.parse(settings).state);
  expect(useTimer.getState().timer).toEqual(timer);
  expect([await readDraft(draft), ...(await listDrafts())]).toEqual([draft, draft]);

  await useSettings.setState({ scheme: 'dark' });
  await amendTimer((running) => ({ ...running, title: 'Kara Kitap' }));
  expect(await shared.getItem('settings')).toBe(settings.replace('light', 'dark'));
  expect(await own.getItem('timer')).toBe(JSON.stringify({ ...timer, title: 'Kara Kitap' }));
});
