import type { Row } from '@rafta/types';
import { groupBy, memoize } from 'es-toolkit';
import { instantAt, type Day, type Today } from '../reading';
import type { Library } from '../sync';

type Quote = Row<'quote'>;
type QuoteOn = (day: Day) => Quote | undefined;

/** Goes round in the order of the ids, which is a shuffle that every device agrees on. */
function inTurn(quotes: readonly Quote[]): QuoteOn {
  // Grouped by first letter, so that only the group that a day falls in is sorted.
  const groups = Object.values(groupBy(quotes, ({ id }) => id.charCodeAt(0)));
  return memoize((day: Day) => {
    let place = day % quotes.length;
    for (const group of groups) {
      if (place < group.length) return group.sort((a, b) => (a.id < b.id ? -1 : 1))[place];
      place -= group.length;
    }
    return undefined;
  });
}

const chosen = new WeakMap<object, { dawn: string; quoteOn: QuoteOn }>();

/** Each quote has its day before any has a second. One saved today joins in from tomorrow. */
export function dailyQuotes(library: Library, today: Today): QuoteOn {
  const quotes = library.rows('quote');
  const dawn = new Date(instantAt(today.day, '00:00', today.zone)).toISOString();
  const held = chosen.get(quotes);
  if (held?.dawn === dawn) return held.quoteOn;

  const older = quotes.filter(({ createdAt }) => createdAt < dawn);
  const later = inTurn(quotes);
  const sooner = [0, quotes.length].includes(older.length) ? later : inTurn(older);
  const quoteOn: QuoteOn = (day) => (day > today.day ? later(day) : sooner(day));
  chosen.set(quotes, { dawn, quoteOn });
  return quoteOn;
}
