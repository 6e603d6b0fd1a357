import fc from 'fast-check';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { newId } from '../src/ids';
import { todayAt } from '../src/dates';
import { clockOf, dailyQuotes, timedMs, withPresses } from '../src/reading';
import { libraryOf } from '../src/sync';

const START = Date.UTC(2027, 0, 7, 17);
const started = {
  sessionId: newId(),
  bookId: newId(),
  title: 'Huzur',
  fromPage: 0,
  startedAt: START,
  utcOffset: 180,
  stretches: [],
  runningSince: START,
};

const somePresses = fc
  .uniqueArray(
    fc.record({
      id: fc.uuid(),
      action: fc.constantFrom('pause', 'resume'),
      receivedAt: fc.integer({ min: -20, max: 200 }).map((second) => START + second * 1000 + 1),
    }),
    { selector: ({ receivedAt }) => receivedAt },
  )
  .map((presses) => presses.sort((a, b) => a.receivedAt - b.receivedAt));

test('presses count as a second-by-second watch would, however they are replayed', () => {
  const end = START + 300_001;
  fc.assert(
    fc.property(somePresses, fc.nat(10), (presses, storedBeforeKill) => {
      const own = presses.filter(({ receivedAt }) => receivedAt > START);
      const runningSeconds = range(START + 1, end, 1000).filter(
        (instant) => own.findLast(({ receivedAt }) => receivedAt <= instant)?.action !== 'pause',
      );
      const beforeKill = withPresses(started, presses.slice(0, storedBeforeKill));
      const timer = withPresses(beforeKill, [...presses].reverse());
      expect(timedMs(timer, end)).toBe(runningSeconds.length * 1000 + 1);
      expect(withPresses(timer, presses)).toBe(timer);

      const { countsFrom, pausedAfter } = clockOf(timer);
      expect(pausedAfter ?? end - countsFrom).toBe(timedMs(timer, end));
    }),
    { seed: 8 },
  );
});

test('every quote has its day, on any device, and a new one leaves today’s alone', () => {
  const bookId = newId();
  const book = { entity: 'book', entityId: bookId, set: { title: 'Huzur' } };
  const quote = (entityId, createdAt = '2026-05-01T10:00:00.000Z') => ({
    entity: 'quote',
    entityId,
    set: { bookId, text: 'Söz', createdAt },
  });
  const today = todayAt(START, 'Europe/Istanbul');
  fc.assert(
    fc.property(fc.uniqueArray(fc.uuid({ version: 4 }), { minLength: 1 }), (ids) => {
      const round = (library) =>
        ids.map((_, ahead) => dailyQuotes(library, today)(today.day + ahead).id);
      const library = libraryOf([book, ...ids.map((id) => quote(id))]);
      const shown = round(library);
      expect(new Set(shown)).toEqual(new Set(ids));
      expect(round(libraryOf([book, ...ids.map((id) => quote(id)).reverse()]))).toEqual(shown);

      library.edit([quote(newId(), '2027-01-06T21:30:00.000Z')]);
      expect(round(library)[0]).toBe(shown[0]);
    }),
    { seed: 8, numRuns: 40 },
  );
});
