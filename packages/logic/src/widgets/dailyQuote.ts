import type { Row } from '@rafta/types';
import { memoize, sumBy } from 'es-toolkit';
import { instantAt, type Day, type Today } from '../reading';
import type { Library } from '../sync';

type Quote = Row<'quote'>;
type QuoteOn = (day: Day) => Quote | undefined;
/** Ids under the code of their first letter, so that only the group that a day falls in is sorted. */
type IdGroups = Record<number, string[]>;

/** Goes round in the order of the ids, which is a shuffle that every device agrees on. */
function inTurn(ids: IdGroups): (day: Day) => string | undefined {
  const groups = Object.values(ids);
  const sorted = memoize((group: string[]) => group.sort());
  return (day) => {
    let place = day % sumBy(groups, ({ length }) => length);
    for (const group of groups) {
      if (place < group.length) return sorted(group)[place];
      place -= group.length;
    }
    return undefined;
  };
}

const chosen = new WeakMap<object, { dawn: string; quoteOn: QuoteOn }>();

/** Each quote has its day before any has a second. One saved today joins in from tomorrow. */
export function dailyQuotes(library: Library, today: Today): QuoteOn {
  const quotes = library.rows('quote');
  const dawn = new Date(instantAt(today.day, '00:00', today.zone)).toISOString();
  const held = chosen.get(quotes);
  if (held?.dawn === dawn) return held.quoteOn;

  const all: IdGroups = {};
  const older: IdGroups = {};
  for (const { id, createdAt } of quotes) {
    const letter = id.charCodeAt(0);
    (all[letter] ??= []).push(id);
    if (createdAt < dawn) (older[letter] ??= []).push(id);
  }
  const [ofAll, ofOlder] = [inTurn(all), inTurn(older)];
  const quoteOn: QuoteOn = (day) =>
    library.row('quote', (day <= today.day ? ofOlder(day) : undefined) ?? ofAll(day) ?? '');
  chosen.set(quotes, { dawn, quoteOn });
  return quoteOn;
}
