// Plays random reading through a checkout of release 0.1.1, and prints what it stored and counted:
// npx tsx record.ts CHECKOUT [COUNT] > 0.1.1.jsonl
import { resolve } from 'node:path';
import fc from 'fast-check';
import { figuresOf } from './figures';

const [checkout, count = '60'] = process.argv.slice(2);
const [reading, books, sync] = await Promise.all(
  ['reading', 'books', 'sync'].map(
    (area) => import(resolve(checkout, `packages/logic/src/${area}/index.ts`)),
  ),
);
const zone = 'Europe/Istanbul';
const bookId = crypto.randomUUID();

function editsOf(library, [action, pages, minutes], now) {
  const { currentPage: fromPage, status } = library.row('book', bookId);
  const toPage = Math.min(300, fromPage + pages);
  const id = crypto.randomUUID();
  const set = {
    bookId,
    fromPage,
    toPage,
    ...reading.unbrokenTimes(now - minutes * 60_000, 180, minutes * 60),
  };
  switch (action) {
    case 'session':
      return reading.saveSession(library, { id, ...set }, null, zone);
    case 'page':
      return status === 'reading' ? books.turnToPage(library, bookId, toPage) : [];
    case 'scriptedSession':
      return [
        { entity: 'readingSession', entityId: id, set: { ...set, utcOffset: null } },
        ...books.turnToPage(library, bookId, toPage),
      ];
    case 'scriptedFinish':
      return [{ entity: 'book', entityId: bookId, set: { status: 'finished' } }];
    default:
      return reading.changeStatus(library, bookId, action, reading.todayAt(now, zone));
  }
}

const anyStep = fc.tuple(
  fc.constantFrom(
    'session',
    'session',
    'session',
    'page',
    'scriptedSession',
    'scriptedFinish',
    'reading',
    'reading',
    'finished',
    'finished',
    'paused',
    'want',
  ),
  fc.integer({ min: 0, max: 120 }),
  fc.integer({ min: 5, max: 90 }),
  fc.constantFrom(1, 1, 2, 20),
);

for (const steps of fc.sample(fc.array(anyStep, { minLength: 4, maxLength: 12 }), {
  seed: 11,
  numRuns: Number(count),
})) {
  let now = Date.parse('2026-01-10T00:30+03:00');
  const library = sync.libraryOf();
  library.nextTime = now;
  library.edit([{ entity: 'book', entityId: bookId, set: { title: 'Huzur', pageCount: 300 } }]);
  for (const [action, pages, minutes, days] of steps) {
    library.nextTime = now += days * reading.DAY_MS;
    // Sessions end late in the evening or just past midnight, before the next step.
    library.edit(
      editsOf(
        library,
        [action, pages, minutes],
        now + (action.endsWith('ession') ? (23 * 60 + minutes / 2) * 60_000 : 0),
      ),
    );
  }
  const records = ['book', 'read', 'readingSession'].flatMap((entity) =>
    library.rows(entity).map(({ id }) => library.record(entity, id)),
  );
  console.log(JSON.stringify({ records, figures: figuresOf(library, reading) }));
}
