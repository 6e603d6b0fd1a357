import type { Row } from '@rafta/types';
import { instantAt, type Day, type Today } from '../reading';
import type { Library } from '../sync';

/**
 * Rotates through the quotes in the order of their ids, a shuffle that every device agrees on.
 * A quote saved today joins the rotation tomorrow, so that today's does not change.
 */
export function dailyQuotes(
  library: Library,
  today: Today,
): (day: Day) => Row<'quote'> | undefined {
  const midnight = new Date(instantAt(today.day, '00:00', today.zone)).toISOString();
  const quotes = library.rows('quote');
  const savedToday = new Set(
    quotes.filter(({ createdAt }) => createdAt >= midnight).map(({ id }) => id),
  );
  const all = quotes.map(({ id }) => id).sort();
  const older = all.filter((id) => !savedToday.has(id));
  return (day) => {
    const ids = day <= today.day && older.length > 0 ? older : all;
    return library.row('quote', ids[day % ids.length] ?? '');
  };
}
