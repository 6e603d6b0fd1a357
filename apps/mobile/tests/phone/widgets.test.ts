import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { system } from '../doubles/raftaSystem';
import { device, killApp, reinstall, sessionOf } from './device';

jest.useFakeTimers();

const huzur = { id: randomUUID(), title: 'Huzur', currentPage: 120 };
const addHuzur = {
  entity: 'book',
  entityId: huzur.id,
  set: {
    title: 'Huzur',
    authors: ['Tanpınar'],
    status: 'reading',
    currentPage: 120,
    pageCount: 400,
  },
};
const quote = (text) => ({
  entity: 'quote',
  entityId: randomUUID(),
  set: { bookId: huzur.id, text, page: 12 },
});

/** "07T21:00" is nine in the evening on 7 January 2027 in Istanbul. */
const at = (time) => Date.parse(`2027-01-${time}:00+03:00`);
const MINUTE = 60_000;

const reading = (start, minutes) => ({
  entity: 'readingSession',
  entityId: randomUUID(),
  set: {
    bookId: huzur.id,
    startedAt: new Date(at(start)).toISOString(),
    endedAt: new Date(at(start) + minutes * MINUTE).toISOString(),
    utcOffset: 180,
    seconds: minutes * 60,
  },
});

let app;
const settle = () => jest.advanceTimersByTimeAsync(900);
const shownOn = (day) => system.snapshot.days.find(({ date }) => date === `2027-01-${day}`);

async function launch(time, wait = settle) {
  killApp();
  jest.setSystemTime(at(time));
  const modules = ['signIn', 'save', 'settings', 'timer'];
  app = Object.assign({}, ...modules.map((name) => require(`../../src/state/${name}`)));
  require('@/startup/strings');
  require('@/features/reading/widgets/connectWidgets').connectWidgets();
  await app.resumeSession();
  await wait();
}

function moveApp(state) {
  const { AppState } = require('react-native');
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  return jest.advanceTimersByTimeAsync(0);
}

async function save(...edits) {
  const saved = app.save(() => edits);
  await settle();
  expect(await saved).toBe(true);
}

beforeEach(async () => {
  reinstall();
  await launch('07T20:00');
  await app.beginSession(sessionOf('deniz'));
  await settle();
});

test('an empty library gives each widget something to say', () => {
  expect(system.snapshot).toMatchObject({ book: { headline: 'No book open' }, cover: null });
  expect(shownOn('07')).toMatchObject({
    goal: { headline: '0 of 20 min', note: 'Start a streak', percent: 0 },
    quote: { detail: 'Add your first quote', link: 'rafta://quotes' },
  });
});

test('the book is shown in the reader’s language', async () => {
  await save(addHuzur);
  app.useSettings.setState({ language: 'tr' });
  await settle();
  expect(system.snapshot.book).toEqual({
    caption: 'OKUDUĞUN KİTAP',
    headline: 'Huzur',
    detail: 'Tanpınar',
    note: '120 / 400',
    figure: '%30',
    percent: 30,
    link: `rafta://books/${huzur.id}`,
  });
  await save({ ...addHuzur, set: { pageCount: null } });
  expect(system.snapshot.book).toMatchObject({ note: 's. 120', figure: '—', percent: null });
});

test('the coming days are ready, and are what the app itself shows when they come', async () => {
  await save(addHuzur, reading('06T21:00', 20), reading('07T19:00', 25));
  await save(quote('Bir'), quote('İki'), quote('Üç'));
  expect(['07', '08', '09'].map((day) => shownOn(day).goal)).toMatchObject([
    { headline: '25 of 20 min', percent: 100, note: '2-day streak' },
    { headline: '0 of 20 min', percent: 0, note: '2-day streak' },
    { headline: '0 of 20 min', percent: 0, note: 'Start a streak' },
  ]);
  const quotes = ['08', '09', '10'].map((day) => shownOn(day).quote.headline);
  expect(new Set(quotes)).toEqual(new Set(['Bir', 'İki', 'Üç']));

  const foreseen = shownOn('14');
  expect(foreseen).toBeDefined();
  await launch('14T09:00');
  expect(shownOn('14')).toEqual(foreseen);
  expect(shownOn('21')).toBeDefined();
});

test('reading across midnight is split, and flying west finds the day before', async () => {
  jest.setSystemTime(at('08T00:30'));
  await save(addHuzur, reading('07T23:40', 45));
  const minutes = () => ['07', '08'].map((day) => shownOn(day).goal.figure);
  expect(minutes()).toEqual(['20', '25']);

  device.zone = 'America/New_York';
  await moveApp('active');
  expect(system.snapshot.days[1].date).toBe('2027-01-07');
  expect(minutes()).toEqual(['20', '25']);
});

test('only a change that shows is written, and a failed write is tried again', async () => {
  await save(addHuzur);
  const { writes } = system;
  await save({ entity: 'book', entityId: randomUUID(), set: { title: 'Çalıkuşu' } });
  await moveApp('active');
  expect(system.writes).toBe(writes);

  system.diskIsFull = true;
  await save({ ...addHuzur, set: { currentPage: 200 } });
  system.diskIsFull = false;
  await moveApp('background');
  expect(system.snapshot.book.percent).toBe(50);
});

test('a long quote is cut between words, and never through an emoji', async () => {
  const long = quote(`İlk satır\n\n${'uzun '.repeat(300)}`);
  await save(addHuzur, long);
  expect(shownOn('07').quote.headline).toMatch(/^İlk satır( uzun){40,60}…$/);
  await save({ ...long, set: { text: `a${'📚'.repeat(400)}` } });
  expect(shownOn('07').quote.headline).toMatch(/^a📚+…$/u);
});

test('a starting app leaves the widgets alone until its whole library is there', async () => {
  await save(addHuzur, quote('Bir'));
  await launch('07T21:00', () => jest.advanceTimersByTimeAsync(0));
  expect(shownOn('07').quote.headline).toBe('Bir');
});

test('signing out clears the widgets, even if the app is killed first', async () => {
  await save(addHuzur, quote('Bir'));
  const { snapshot } = system;
  await app.signOut();
  await settle();
  expect(system.snapshot).toBeNull();

  system.snapshot = snapshot;
  await launch('07T21:00');
  expect(system.snapshot).toBeNull();

  await app.beginSession(sessionOf('ege'));
  await settle();
  expect(JSON.stringify(shownOn('07'))).not.toContain('Huzur');
});

test('shares wait, in order, through signing out and a killed app until each is removed', async () => {
  const shares = [1, 2].map((receivedAt) => ({ id: randomUUID(), text: 'Huzur', receivedAt }));
  for (const share of shares) system.shares.set(share.id, share);
  await app.signOut();
  await launch('08T09:00');
  const { readShares, removeShare } = require('@/device/shareInbox');
  expect(await readShares()).toEqual(shares);
  await removeShare(shares[0].id);
  expect(await readShares()).toEqual([shares[1]]);
});

if (Platform.OS === 'ios') {
  describe('the Live Activity', () => {
    function press(action, time) {
      const id = randomUUID();
      system.presses.set(id, { id, action, receivedAt: at(time) });
    }
    const minutesTimed = () => {
      const { timedMs } = require('@rafta/logic/reading');
      return Math.round(timedMs(app.useTimer.getState().timer, Date.now()) / MINUTE);
    };

    beforeEach(async () => {
      await save(addHuzur, reading('07T08:00', 5));
      await app.startTimer(huzur, at('07T20:00'));
      await settle();
    });

    test('shows the timer and the goal until the timer ends', async () => {
      await save({ ...addHuzur, set: { title: '📚'.repeat(250) } });
      expect(system.activity).toMatchObject({
        title: `${'📚'.repeat(40)}…`,
        countsFrom: at('07T20:00'),
        pausedAfter: null,
        goal: { length: 20 * MINUTE, readBefore: 5 * MINUTE, until: at('08T00:00') },
      });
      await app.dropTimer();
      await settle();
      expect(system.activity).toBeNull();
    });

    test('counts presses made while the app was dead', async () => {
      press('pause', '07T20:10');
      press('resume', '07T20:15');
      await launch('07T20:40');
      expect(minutesTimed()).toBe(35);
      expect(system.presses.size).toBe(0);
      expect(system.activity).toMatchObject({ countsFrom: at('07T20:05'), pausedAfter: null });
    });

    test('keeps a lock-screen pause when Stop reaches the app first', async () => {
      press('pause', '07T20:10');
      jest.setSystemTime(at('07T20:40'));
      await app.pauseTimer();
      expect(minutesTimed()).toBe(10);
      await settle();
      expect(system.activity.pausedAfter).toBe(10 * MINUTE);
    });

    test('comes back after the system ended it, with only the new day in its goal', async () => {
      Object.assign(system, { activity: null, inBackground: true });
      await launch('08T05:00');
      expect(system.activity).toBeNull();
      system.inBackground = false;
      await moveApp('active');
      const { countsFrom, goal } = system.activity;
      expect(countsFrom - goal.readBefore).toBe(at('08T00:00'));
    });

    test('ends at sign-out, and returns only for its own reader', async () => {
      await app.signOut();
      await settle();
      expect(system.activity).toBeNull();
      await app.beginSession(sessionOf('ege'));
      await settle();
      expect(system.activity).toBeNull();
      await app.signOut();
      await app.beginSession(sessionOf('deniz'));
      await settle();
      expect(system.activity.title).toBe('Huzur');
    });
  });
}
