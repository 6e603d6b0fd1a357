import { groupBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/dates';
import {
  continuousTimes,
  loggedDays,
  readingLog,
  startDayOf,
  startTimeOf,
} from '../../src/reading';
import { BOOK, ISTANBUL, put, withBook } from './support';

it('reads any stored instant as Date does', () => {
  const [min, max] = [new Date('0000-01-01T00:00Z'), new Date('9999-12-31T23:59:59.999Z')];
  fc.assert(
    fc.property(fc.date({ min, max, noInvalidDate: true }), (date) => {
      const session = continuousTimes(date.getTime(), 0, 0);
      expect(startDayOf(session, ISTANBUL)).toBe(Math.floor(date.getTime() / DAY_MS));
      expect(startTimeOf(session, ISTANBUL).split(':').map(Number)).toEqual([
        date.getUTCHours(),
        date.getUTCMinutes(),
      ]);
    }),
    { seed: 3, numRuns: 2000 },
  );
});

it('logs what a second-by-second count gives around midnight, latest day first', () => {
  const sitting = fc.record({
    midnight: fc.constantFrom('2024-02-29', '2024-03-01', '2026-12-31', '2027-01-01'),
    early: fc.integer({ min: -MINUTE_MS, max: 3 * MINUTE_MS }),
    utcOffset: fc.integer({ min: -1440, max: 1440 }),
    seconds: fc.integer({ min: 1, max: 200 }),
  });
  fc.assert(
    fc.property(fc.array(sitting, { maxLength: 12 }), (sittings) => {
      const wallOf = ({ midnight, early }) => Date.parse(midnight) - early;
      const ticks = sittings.flatMap((each) =>
        Array.from({ length: each.seconds }, (_, second) => ({
          day: Math.floor((wallOf(each) + 1000 * second) / DAY_MS),
          begins: Number(second === 0),
        })),
      );
      const counted = Object.values(groupBy(ticks, ({ day }) => day))
        .map((some) => [some[0].day, some.length, sumBy(some, ({ begins }) => begins)])
        .sort(([a], [b]) => b - a);

      const library = withBook(
        sittings.map((each) => {
          const start = wallOf(each) - each.utcOffset * MINUTE_MS;
          const times = continuousTimes(start, each.utcOffset, each.seconds);
          return put('readingSession', { bookId: BOOK, ...times });
        }),
      );
      const logged = loggedDays(readingLog(library, ISTANBUL));
      expect(logged.map(({ day, seconds, sessions }) => [day, seconds, sessions.length])).toEqual(
        counted,
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});
