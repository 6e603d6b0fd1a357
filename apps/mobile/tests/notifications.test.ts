import { notificationSystem } from './doubles/notificationSystem';

const mockPhone = {
  zone: 'Europe/Berlin',
  foreground: [],
  disk: jest.requireActual('@react-native-async-storage/async-storage/jest'),
};

jest.mock('@react-native-async-storage/async-storage', () => mockPhone.disk);
jest.mock('react-native-localize', () => ({ getTimeZone: () => mockPhone.zone }));
jest.mock('@/state/savedSession', () => ({}));
jest.mock('@/api/client', () => ({}));

const [PRESS, ACTION_PRESS] = [1, 2];
const DAILY = 1;
const BOOK = { id: 'book', title: 'Suç & <Ceza>', currentPage: 10 };
const settle = () => new Promise(setImmediate);
const clockAt = (time) => jest.setSystemTime(new Date(`2027-03-26T${time}+01:00`));
let system;

/** Starts the app afresh, as after it was killed. Only the disk and the system's state remain. */
async function launch(os = 'android', userId = 'reader') {
  jest.resetModules();
  const { AppRegistry, AppState, NativeModules, Platform } = jest.requireActual('react-native');
  const tasks = {};
  mockPhone.foreground = [];
  Platform.OS = os;
  NativeModules.NotifeeApiModule = system.native;
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, task) => (tasks[name] = task));
  AppState.addEventListener = (_, listener) =>
    mockPhone.foreground.push(listener) && { remove() {} };

  const app = Object.assign(
    { press: (type, detail) => tasks['app.notifee.notification-event']()({ type, detail }) },
    ...[
      'startup/strings',
      'state/session',
      'state/timer',
      'state/openedLink',
      'device/notifications',
      'features/reading/timer/timerNotice',
      'features/reading/reminder',
    ].map((path) => jest.requireActual(`../src/${path}`)),
  );
  app.connectNotifications();
  app.useSession.setState({ phase: 'ready', user: { id: userId } });
  await settle();
  return app;
}

async function returnToApp() {
  for (const listener of mockPhone.foreground) listener('active');
  await settle();
}

const timerNotice = () => system.shown.get('timer');
const button = (title) => ({
  notification: timerNotice(),
  pressAction: timerNotice().android.actions.find((action) => action.title === title).pressAction,
});

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  clockAt('20:00');
  system = notificationSystem();
  mockPhone.zone = 'Europe/Berlin';
  for (const name of ['account-reader', 'device'])
    await mockPhone.disk.createAsyncStorage(name).clear();
});

describe('the timer on Android', () => {
  beforeEach(async () => {
    await (await launch()).startTimer(BOOK);
    await settle();
  });

  test('asks for permission, then counts on the lock screen', () => {
    expect(timerNotice()).toMatchObject({
      title: 'Suç &amp; &lt;Ceza&gt;',
      android: {
        ongoing: true,
        autoCancel: false,
        showChronometer: true,
        timestamp: Date.now(),
        visibility: 1,
      },
    });
    expect(system.channels.get('timer-1')).toMatchObject({ importance: 3, vibration: false });
  });

  test('pauses and resumes from its buttons with the app killed in between', async () => {
    clockAt('20:10');
    await (await launch()).press(ACTION_PRESS, button('Pause'));
    expect(timerNotice()).toMatchObject({
      body: 'Paused at 10:00',
      android: { showChronometer: false },
    });
    clockAt('20:15');
    await (await launch()).press(ACTION_PRESS, button('Resume'));
    clockAt('20:40');
    expect(Date.now() - timerNotice().android.timestamp).toBe(35 * 60_000);
  });

  test('opens the app at the page question from Stop', async () => {
    system.opener = button('Stop');
    expect(system.opener.pressAction.launchActivity).toBe('default');
    expect((await launch()).useOpenedLink.getState().link).toBe('rafta://timer?stop=1');
  });

  test('comes back after being swiped away', async () => {
    system.shown.clear();
    await returnToApp();
    expect(timerNotice().android.showChronometer).toBe(true);
  });

  test('belongs to one account', async () => {
    expect((await launch('android', 'another')).useTimer.getState().timer).toBeNull();
    expect(timerNotice()).toBeUndefined();
    expect((await launch()).useTimer.getState().timer.bookId).toBe(BOOK.id);
  });

  test('leaves the reminder alone as it ends', async () => {
    const app = await remindAtNine('android');
    await app.dropTimer();
    await settle();
    expect([system.shown.size, system.alarms.size]).toEqual([0, 14]);
  });
});

async function remindAtNine(os) {
  const app = await launch(os);
  const stopWatching = app.watchReminder();
  app.useReminder.setState({ on: true, time: '21:00' });
  await settle();
  return { ...app, stopWatching };
}

describe('the daily reminder', () => {
  const triggers = () => [...system.alarms.values()].map(({ trigger }) => trigger);
  const localTimes = () =>
    new Set(
      triggers().map(({ timestamp }) =>
        new Date(timestamp).toLocaleTimeString('en-GB', { timeZone: mockPhone.zone }),
      ),
    );

  test('keeps its local time on Android across a clock change and travel', async () => {
    await remindAtNine('android');
    expect(localTimes()).toEqual(new Set(['21:00:00']));
    mockPhone.zone = 'Asia/Tokyo';
    await returnToApp();
    expect(localTimes()).toEqual(new Set(['21:00:00']));
    expect(triggers().filter(({ repeatFrequency }) => repeatFrequency === DAILY)).toEqual([
      triggers().at(-1),
    ]);
  });

  test('is one repeating notification on iOS, from tomorrow if its time has passed', async () => {
    clockAt('21:00');
    await remindAtNine('ios');
    expect(triggers()).toMatchObject([
      { repeatFrequency: DAILY, timestamp: Date.parse('2027-03-27T20:00Z') },
    ]);
  });

  test('opens the Reading tab', async () => {
    const app = await remindAtNine('android');
    await app.press(PRESS, system.alarms.get('reminder-0'));
    expect(app.useOpenedLink.getState().link).toBe('rafta://reading');
  });

  test('outlasts closing the app, but not signing out', async () => {
    (await remindAtNine('android')).stopWatching();
    await settle();
    expect(system.alarms.size).toBe(14);
    const app = await remindAtNine('android');
    app.useSession.setState({ phase: 'signedOut', user: null });
    app.stopWatching();
    await settle();
    expect(system.alarms.size).toBe(0);
  });

  test('is not allowed while undecided, refused, or with its channel turned off', async () => {
    const app = await launch();
    const allowed = [];
    for (const answer of [-1, 0, 1]) {
      system.answer = answer;
      allowed.push(await app.askToNotify('reminder'));
    }
    system.channels.set('reminder', { blocked: true });
    expect([...allowed, await app.askToNotify('reminder')]).toEqual([false, false, true, false]);
  });
});
