import type { Row } from '@rafta/types';
import { difference, groupBy, mapValues, memoize, sumBy } from 'es-toolkit';
import { differing, instantAt, type Day, type Today } from '../reading';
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

const groupsOf = (quotes: Quote[]): IdGroups =>
  groupBy(
    quotes.map(({ id }) => id),
    (id) => id.charCodeAt(0),
  );

function revised(groups: IdGroups, gone: Quote[], come: Quote[]): IdGroups {
  const [leaving, joining] = [groupsOf(gone), groupsOf(come)];
  const touched = mapValues({ ...leaving, ...joining }, (_, letter) =>
    difference(groups[letter] ?? [], leaving[letter] ?? []).concat(joining[letter] ?? []),
  );
  return { ...groups, ...touched };
}

interface Grouped {
  quotes: readonly Quote[];
  dawn: string;
  all: IdGroups;
  older: IdGroups;
}

const NOTHING: Grouped = { quotes: [], dawn: '', all: {}, older: {} };
let last = NOTHING;

/** Each quote has its day before any has a second. One saved today joins in from tomorrow. */
export function dailyQuotes(library: Library, today: Today): QuoteOn {
  const quotes = library.rows('quote');
  const dawn = new Date(instantAt(today.day, '00:00', today.zone)).toISOString();
  const base = last.dawn === dawn ? last : NOTHING;
  const [gone, come] = differing(base.quotes, quotes);
  const isOlder = ({ createdAt }: Quote): boolean => createdAt < dawn;
  last = {
    quotes,
    dawn,
    all: revised(base.all, gone, come),
    older: revised(base.older, gone.filter(isOlder), come.filter(isOlder)),
  };
  const [ofAll, ofOlder] = [inTurn(last.all), inTurn(last.older)];
  return (day) =>
    library.row('quote', (day <= today.day ? ofOlder(day) : undefined) ?? ofAll(day) ?? '');
}
