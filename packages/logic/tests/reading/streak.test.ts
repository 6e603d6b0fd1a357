import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bestStreak, goalProgress, loggedDays, readingLog, setDailyGoal } from '../../src/reading';
import { purge, restore, trash, trashItems } from '../../src/trash';
import { dailyInstants, todayAt } from '../../src/dates';
import { BERLIN, BOOK, ISTANBUL, minutes, NEW_YORK, on, put, sitting, withBook } from './support';

const streakOn = (library, date, zone = ISTANBUL) =>
  goalProgress(library, on(date, zone)).streakDays;

describe('a reading day', () => {
  it('stays where the reading happened', () => {
    const library = withBook([sitting('2027-01-12T21:00-05:00', 30, { zone: NEW_YORK })]);
    expect(minutes(library, ['2027-01-12', '2027-01-13'], ISTANBUL)).toEqual([30, 0]);
  });

  it('ends at local midnight', () => {
    const library = withBook([sitting('2027-01-12T23:40+03:00', 45)]);
    expect(minutes(library, ['2027-01-12', '2027-01-13'])).toEqual([20, 25]);
    expect(goalProgress(library, on('2027-01-13'))).toMatchObject({ minutes: 25, streakDays: 2 });
  });

  it('outlives its book, once, though two devices delete it', () => {
    const library = withBook([sitting('2027-01-12T23:40+03:00', 45)]);
    library.edit(trash(library, 'book', BOOK));
    expect(minutes(library, ['2027-01-12', '2027-01-13'])).toEqual([20, 25]);
    const [phone, tablet] = [ISTANBUL, NEW_YORK].map((zone) =>
      purge(library.model, library, trashItems(library), { now: 0, zone }),
    );
    library.edit([...phone, ...tablet]);
    expect([library.rows('readingSession'), library.hiddenRows('readingSession')]).toEqual([
      [],
      [],
    ]);
    expect(minutes(library, ['2027-01-12', '2027-01-13'])).toEqual([20, 25]);
  });

  it('counts once when its book returns, and never for a session that was itself deleted', () => {
    const mistake = sitting('2027-01-12T12:00+03:00', 90);
    const library = withBook([sitting('2027-01-12T20:00+03:00', 45), mistake]);
    library.edit(trash(library, 'readingSession', mistake.entityId));
    library.edit(trash(library, 'book', BOOK));
    expect(minutes(library, ['2027-01-12'])).toEqual([45]);
    library.edit(restore(library, [{ entity: 'book', id: BOOK }], ISTANBUL));
    expect(minutes(library, ['2027-01-12'])).toEqual([45]);
  });

  it('follows the reader’s zone and first goal for records that name neither offset nor day', () => {
    const library = withBook([
      put('readingSession', {
        bookId: BOOK,
        startedAt: '2020-01-12T21:30:00Z',
        endedAt: '2020-01-12T21:40:00Z',
        seconds: 600,
      }),
      put('goal', { dailyMinutes: 10 }),
    ]);
    expect(goalProgress(library, on('2020-01-13'))).toMatchObject({ minutes: 10, met: true });
  });
});

it('gives the same log after any edits as a count from nothing', () => {
  const step = fc.record({
    row: fc.nat(8),
    hour: fc.nat(72),
    length: fc.option(fc.integer({ min: 1, max: 200 })),
  });
  fc.assert(
    fc.property(
      fc.array(fc.array(step, { maxLength: 3 }), { maxLength: 15, size: 'max' }),
      (saves) => {
        const library = withBook();
        for (const steps of saves) {
          for (const { row, hour, length } of steps) {
            const edit = sitting(Date.UTC(2027, 0, 1, hour), length ?? 1, { toPage: hour });
            const entityId = library.rows('readingSession')[row]?.id ?? edit.entityId;
            library.edit([
              length ? { ...edit, entityId } : { entity: edit.entity, entityId, delete: true },
            ]);
          }
          readingLog(library, ISTANBUL);
        }
        const days = () =>
          loggedDays(readingLog(library, ISTANBUL)).map((day) => ({
            ...day,
            sessions: new Set(day.sessions),
          }));
        const kept = days();
        readingLog(withBook(), BERLIN);
        expect(kept).toEqual(days());
      },
    ),
    { seed: 7 },
  );
});

describe('the streak', () => {
  it('crosses a 23-hour day', () => {
    const evenings = ['03-27T23:30+01:00', '03-28T23:30+02:00', '03-29T00:05+02:00'];
    const library = withBook(evenings.map((at) => sitting(`2027-${at}`, 20, { zone: BERLIN })));
    expect(streakOn(library, '2027-03-29', BERLIN)).toBe(3);
  });

  it('stands until a whole day is missed, and a backdated session repairs it', () => {
    const library = withBook([sitting('2027-01-10T20:00+03:00', 20)]);
    expect(['2027-01-11', '2027-01-12'].map((date) => streakOn(library, date))).toEqual([1, 0]);
    library.edit([sitting('2027-01-11T12:00+03:00', 25)]);
    expect(streakOn(library, '2027-01-12')).toBe(2);
  });

  it('keeps past days when the goal changes', () => {
    const library = withBook([
      sitting('2027-01-09T20:00+03:00', 10),
      sitting('2027-01-10T20:00+03:00', 20),
    ]);
    for (const goal of [60, 5]) {
      library.edit(setDailyGoal(goal, on('2027-01-11')));
      expect(goalProgress(library, on('2027-01-11'))).toMatchObject({
        dailyMinutes: goal,
        streakDays: 1,
      });
    }
  });

  it('equals a plain day-by-day count, wherever the reader travels', () => {
    const zones = [
      ISTANBUL,
      BERLIN,
      NEW_YORK,
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
    ];
    const calendars = Object.fromEntries(
      zones.map((timeZone) => [timeZone, new Intl.DateTimeFormat('sv', { timeZone })]),
    );
    // These weeks hold a clock change in Berlin and one on Lord Howe Island.
    const instant = fc
      .integer({ min: 0, max: 11 * 1440 })
      .map((minute) => Date.UTC(2027, 2, 26, 0, minute));
    const dates = Array.from({ length: 16 }, (_, day) =>
      new Date(Date.UTC(2027, 2, 24 + day)).toISOString().slice(0, 10),
    );
    const zone = fc.constantFrom(...zones);
    const sessions = fc.array(fc.tuple(instant, fc.integer({ min: 1, max: 90 }), zone), {
      maxLength: 40,
      size: 'max',
    });
    const goals = fc.array(fc.tuple(fc.constantFrom(...dates), fc.integer({ min: 5, max: 60 })), {
      maxLength: 3,
    });

    fc.assert(
      fc.property(sessions, goals, instant, zone, (read, changes, now, here) => {
        const counted = {};
        for (const [start, length, where] of read) {
          for (let minute = 0; minute < length; minute++) {
            const date = calendars[where].format(start + minute * 60_000);
            counted[date] = (counted[date] ?? 0) + 1;
          }
        }
        let [goal, run, best, current] = [20, 0, 0, 0];
        for (const date of dates) {
          goal = Object.fromEntries(changes)[date] ?? goal;
          const met = counted[date] >= goal;
          if (date === calendars[here].format(now)) current = run + Number(met);
          run = met ? run + 1 : 0;
          best = Math.max(best, run);
        }

        const library = withBook([
          ...read.map(([start, length, where]) => sitting(start, length, { zone: where })),
          ...changes.flatMap(([date, daily]) => setDailyGoal(daily, { date })),
        ]);
        expect(goalProgress(library, todayAt(now, here)).streakDays).toBe(current);
        expect(bestStreak(library, here)).toBe(best);
      }),
      { seed: 4, numRuns: 150 },
    );
  });
});

it.each([
  [
    'keeps its hour as clocks go forward',
    '21:00',
    '2027-03-27T12:00Z',
    ['03-27T20:00', '03-28T19:00'],
  ],
  [
    'waits for tomorrow once its time has come',
    '21:00',
    '2027-03-27T20:00Z',
    ['03-28T19:00', '03-29T19:00'],
  ],
  [
    'still comes when its time is skipped',
    '02:30',
    '2027-03-27T12:00Z',
    ['03-28T01:30', '03-29T00:30'],
  ],
  [
    'comes once when its time is repeated',
    '02:30',
    '2027-10-30T12:00Z',
    ['10-31T00:30', '11-01T01:30'],
  ],
])('a daily time %s', (_, time, now, expected) => {
  expect(dailyInstants(time, Date.parse(now), BERLIN, 2)).toEqual(
    expected.map((at) => Date.parse(`2027-${at}Z`)),
  );
});
