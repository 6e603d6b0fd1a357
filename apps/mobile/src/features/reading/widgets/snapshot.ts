import { dateOf, type Today } from '@rafta/logic/dates';
import {
  currentBooks,
  dailyQuotes,
  goalProgress,
  SNAPSHOT_VERSION,
  type WidgetSnapshot,
} from '@rafta/logic/reading';
import { hueOf } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { accentTone, coverColors, type AccentName } from '@rafta/tokens';
import { memoize, pick, range } from 'es-toolkit';
import { bookCard, goalCard, quoteCard } from './cards';

/** Today and the week ahead. Yesterday too, because travelling west can turn the date back. */
const DAYS_FROM_TODAY = range(-1, 8);

interface Choices {
  accent: AccentName;
  goalOnLockScreen: boolean;
  /** The book whose timer is running comes before any other. */
  timedBookId?: string;
}

export function snapshotOf(
  library: Library,
  today: Today,
  { accent, goalOnLockScreen, timedBookId = '' }: Choices,
): WidgetSnapshot {
  const book = library.row('book', timedBookId) ?? currentBooks(library)[0];
  const quoteOn = dailyQuotes(library, today);
  // Most of the days ahead stand alike, and translating is the slowest part of the work.
  const goalCardOnce = memoize(goalCard, { getCacheKey: (standing) => JSON.stringify(standing) });
  return {
    version: SNAPSHOT_VERSION,
    accent: { dark: accentTone(accent, 'dark').text, light: accentTone(accent, 'light').text },
    book: bookCard(book),
    cover: book ? pick(coverColors(hueOf(book)), ['top', 'bottom', 'ornament']) : null,
    days: DAYS_FROM_TODAY.map((ahead) => {
      const day = today.day + ahead;
      const date = dateOf(day);
      const quote = quoteOn(day);
      return {
        date,
        goal: goalCardOnce(goalProgress(library, { ...today, day, date })),
        quote: quoteCard(quote, quote && library.row('book', quote.bookId)),
      };
    }),
    goalOnLockScreen,
  };
}
