import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { newId } from '../../src/ids';
import { dateOf, periodOf } from '../../src/dates';
import {
  daySharesOf,
  endTimer,
  forecastOf,
  paused,
  resumed,
  saveSession,
  sessionFormSchema,
  sessionFormValues,
  stopFormSchema,
  timedMs,
  timesOf,
  totalsIn,
} from '../../src/reading';
import { libraryOf } from '../../src/sync';
import { BOOK, ISTANBUL, minutes, NEW_YORK, on, put, sitting, withBook } from './support';

const at = (time, day = 12) => Date.parse(`2027-01-${day}T${time}+03:00`);
const started = (now) => ({
  sessionId: newId(),
  bookId: BOOK,
  title: 'Huzur',
  fromPage: 10,
  startedAt: now,
  utcOffset: 180,
  stretches: [],
  runningSince: now,
});
const stop = (library, timer, now, end = {}, lockedSince = null) =>
  endTimer(
    library,
    timer,
    { toPage: 40, pageCount: null, minutes: null, ...end },
    { now, zone: ISTANBUL, lockedSince },
  );
const problems = ({ error }) => error?.issues.map(({ path, message }) => `${path[0]}: ${message}`);

describe('stopping the timer', () => {
  it('leaves out pauses, turns the page, and makes one session however often it is saved', () => {
    const library = withBook();
    const timer = resumed(paused(started(at('20:00')), at('20:10')), at('20:15'));
    library.edit(stop(library, timer, at('20:40')));
    library.edit(stop(library, timer, at('21:40'), { toPage: 90 }));
    expect(library.rows('readingSession')).toMatchObject([
      { seconds: 35 * 60, fromPage: 10, toPage: 40 },
    ]);
    expect(library.row('book', BOOK).currentPage).toBe(40);
  });

  it('gives each day its own minutes after a pause overnight', () => {
    const library = withBook();
    const timer = resumed(paused(started(at('23:00')), at('23:30')), at('08:00', 13));
    library.edit(stop(library, timer, at('08:10', 13)));
    expect(minutes(library, ['2027-01-12', '2027-01-13'])).toEqual([30, 10]);
  });

  it('takes the corrected length of a forgotten timer', () => {
    const library = withBook();
    const end = stopFormSchema({ pageCount: 200 }, 10 * 3600).parse({
      toPage: '40',
      pageCount: '',
      minutes: '35',
    });
    library.edit(stop(library, started(at('22:00')), at('08:00', 13), end));
    expect(minutes(library, ['2027-01-12', '2027-01-13'])).toEqual([35, 0]);
    expect(totalsIn(library, periodOf('2027'), ISTANBUL)).toMatchObject({
      seconds: 35 * 60,
      daysRead: 1,
    });
  });

  it('counts minutes and no pages for going back', () => {
    const library = withBook([], { currentPage: 10 });
    library.edit(stop(library, started(at('20:00')), at('20:20'), { toPage: 4 }));
    expect(totalsIn(library, periodOf('2027'), ISTANBUL)).toMatchObject({
      seconds: 1200,
      pages: 0,
    });
  });

  it('asks for the page count past the end', () => {
    const form = stopFormSchema({ pageCount: 200 }, 60);
    expect(problems(form.safeParse({ toPage: '240', pageCount: '', minutes: '1' }))).toEqual([
      'pageCount: pageCount',
    ]);
    const library = withBook();
    library.edit(
      stop(
        library,
        started(at('20:00')),
        at('20:01'),
        form.parse({ toPage: '240', pageCount: '1.024', minutes: '1' }),
      ),
    );
    expect(library.row('book', BOOK)).toMatchObject({ currentPage: 240, pageCount: 1024 });
  });

  it('keeps the time of a book that was deleted meanwhile', () => {
    const library = libraryOf();
    const timer = started(at('20:00'));
    for (const time of ['20:25', '20:50']) library.edit(stop(library, timer, at(time)));
    expect(minutes(library, ['2027-01-12'])).toEqual([25]);
  });

  it.each(['19:00', '20:10', '21:00'])('is not refused when the book was locked at %s', (time) => {
    const library = libraryOf(['a', 'b', 'c', 'd', 'e'].map((title) => put('book', { title })));
    library.edit([{ entity: 'book', entityId: BOOK, set: { title: 'Sixth' } }]);
    const edits = stop(
      library,
      paused(started(at('20:00')), at('20:30')),
      at('22:00'),
      {},
      at(time),
    );
    library.edit(edits, at(time));
    expect(minutes(library, ['2027-01-12'])).toEqual([30]);
  });

  it('shares out exactly the time shown, whatever the pauses and however the clock jumps', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -600_000, max: 20_000_000 })), (steps) => {
        let now = at('20:00');
        let timer = started(now);
        for (const step of steps)
          timer = (timer.runningSince ? paused : resumed)(timer, (now += step));
        const shares = daySharesOf(timesOf(timer, now), ISTANBUL).map(({ seconds }) => seconds);
        expect(Math.min(...shares)).toBeGreaterThanOrEqual(0);
        expect(shares.reduce((a, b) => a + b)).toBe(Math.floor(timedMs(timer, now) / 1000));
      }),
      { seed: 12 },
    );
  });
});

describe('a session entered by hand', () => {
  const typed = {
    date: '2027-01-11',
    time: null,
    minutes: '25',
    fromPage: '0',
    toPage: '30',
    pageCount: '',
  };
  const moment = { now: at('01:10'), zone: ISTANBUL };
  const form = (before) => sessionFormSchema({ pageCount: 200 }, { ...moment, before });
  function enter(library, values, before = undefined) {
    const { pageCount, ...entry } = form(before).parse({ ...typed, ...values });
    library.edit(
      saveSession(
        library,
        { ...entry, id: before?.id ?? newId(), bookId: BOOK },
        pageCount,
        moment,
      ),
    );
  }

  it('falls wholly on its day, and only the latest moves the page', () => {
    const library = withBook();
    enter(library, { date: '2027-01-12', minutes: '60', toPage: '50' });
    enter(library, { toPage: '70' });
    expect(minutes(library, ['2027-01-11', '2027-01-12'])).toEqual([25, 60]);
    expect(library.row('book', BOOK)).toMatchObject({ status: 'reading', currentPage: 50 });
  });

  it('keeps its time and zone through edits made elsewhere', () => {
    const library = withBook(
      [sitting('2027-01-10T21:00:17-05:00', 30.5, { zone: NEW_YORK, toPage: 30 })],
      { currentPage: 30 },
    );
    const [before] = library.rows('readingSession');
    enter(library, { ...sessionFormValues(before, ISTANBUL), toPage: '33' }, before);
    expect(library.rows('readingSession')).toEqual([{ ...before, toPage: 33 }]);
    expect(library.row('book', BOOK).currentPage).toBe(33);
    enter(library, { ...sessionFormValues(before, ISTANBUL), minutes: '40' }, before);
    expect(minutes(library, ['2027-01-10', '2027-01-11'])).toEqual([40, 0]);
  });

  it.each([
    [{ minutes: '' }, 'minutes: minutes'],
    [{ minutes: '1441' }, 'minutes: minutes'],
    [{ minutes: '2,5' }, 'minutes: minutes'],
    [{ toPage: '-3' }, 'toPage: page'],
    [{ date: '2027-01-13' }, 'date: future'],
    [{ date: '2027-01-12', time: '01:00', minutes: '1440' }, 'minutes: endsLater'],
    [{ date: '2027-01-12', minutes: '90' }, 'minutes: endsLater'],
    [{ toPage: '101', unit: 'percent' }, 'toPage: percent'],
    [{ date: '0027-01-11' }, 'date: date'],
    [{ date: '2027-01-12', time: '09:00' }, 'time: future'],
  ])('refuses %j', (values, problem) => {
    expect(problems(form().safeParse({ ...typed, ...values }))).toEqual([problem]);
  });
});

it('expects a finish from recent pace, and none once the book has lain for weeks', () => {
  const evenings = [10, 11, 12].map((day, turn) =>
    sitting(at('20:00', day), 30, { fromPage: 20 * turn, toPage: 20 * turn + 20 }),
  );
  const library = withBook(evenings, { status: 'reading', currentPage: 60 });
  const outlook = (date) => forecastOf(library, library.row('book', BOOK), on(date));
  expect(dateOf(outlook('2027-01-12').finishDay)).toBe('2027-01-19');
  expect(outlook('2027-03-01')).toEqual({ secondsLeft: 3.5 * 3600, finishDay: null });
});
