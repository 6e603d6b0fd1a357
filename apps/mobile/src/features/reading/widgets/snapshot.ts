import { percentRead } from '@rafta/logic/books';
import { dateOf, MINUTE_MS, type Today } from '@rafta/logic/dates';
import {
  clockOf,
  currentBooks,
  dailyQuotes,
  goalBarOf,
  goalProgress,
  SNAPSHOT_VERSION,
  type ActivityState,
  type GoalProgress,
  type ReadingTimer,
  type WidgetCard,
  type WidgetSnapshot,
} from '@rafta/logic/reading';
import { hueOf } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { accentTone, coverColors, type AccentName } from '@rafta/tokens';
import type { Book, Row } from '@rafta/types';
import { memoize, pick, range } from 'es-toolkit';
import { currentLanguage, i18n } from '@/i18n';
import { formatPercent } from '@/i18n/format';

const MAX_TITLE_LENGTH = 80;

const upperCase = (text: string): string => text.toLocaleUpperCase(currentLanguage());

/** As one paragraph of at most so many letters, cut between words where there are several. */
function truncate(text: string, max: number): string {
  const whole = text.replace(/\s+/g, ' ').trim();
  if (whole.length <= max) return whole;
  // Swift refuses JSON that holds half of an emoji.
  return `${whole.slice(0, max).replace(/ \S*$|[\ud800-\udbff]$/, '')}…`;
}

const MAX_QUOTE_LENGTH = 280;
const BLANK = { detail: '', note: '', figure: '', percent: null, link: 'rafta://reading' };

const t = i18n.getFixedT(null, 'widgets');

const captionsIn = memoize((_language: string) => ({
  book: upperCase(t('book.caption')),
  goal: upperCase(t('goal.caption')),
  quote: upperCase(t('quote.caption')),
}));

function bookCard(book: Book | undefined): WidgetCard {
  const caption = captionsIn(i18n.language).book;
  if (!book) return { ...BLANK, caption, headline: t('book.none'), detail: t('book.choose') };
  const { currentPage: page, pageCount } = book;
  const percent = percentRead(book);
  return {
    caption,
    headline: truncate(book.title, MAX_TITLE_LENGTH),
    detail: truncate(book.authors.join(', '), MAX_TITLE_LENGTH),
    note: pageCount === null ? t('page', { page }) : t('book.pageOf', { page, pageCount }),
    figure: percent === null ? '—' : formatPercent(percent / 100),
    percent,
    link: `rafta://books/${book.id}`,
  };
}

function goalCard({ minutes, dailyMinutes, met, streakDays }: GoalProgress): WidgetCard {
  const goal = Math.max(1, dailyMinutes);
  return {
    ...BLANK,
    caption: captionsIn(i18n.language).goal,
    headline: t('goal.progress', { minutes, goal }),
    detail: met ? t('goal.met') : t('goal.left', { minutes: goal - minutes }),
    note: streakDays > 0 ? t('goal.streak', { days: streakDays }) : t('goal.noStreak'),
    figure: String(minutes),
    percent: Math.min(100, Math.floor((minutes * 100) / goal)),
  };
}

function quoteCard(quote: Row<'quote'> | undefined, book: Book | undefined): WidgetCard {
  const card = { ...BLANK, caption: captionsIn(i18n.language).quote };
  if (!quote || !book) {
    return { ...card, headline: t('quote.none'), detail: t('quote.add'), link: 'rafta://quotes' };
  }
  const title = truncate(book.title, MAX_TITLE_LENGTH);
  return {
    ...card,
    headline: truncate(quote.text, MAX_QUOTE_LENGTH),
    detail: quote.page === null ? title : `${title} · ${t('page', { page: quote.page })}`,
    link: `rafta://passages/quote/${quote.id}`,
  };
}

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
  // Most of the days ahead have the same figures, and translating is the slowest step.
  const cachedGoalCard = memoize(goalCard, { getCacheKey: (standing) => JSON.stringify(standing) });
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
        goal: cachedGoalCard(goalProgress(library, { ...today, day, date })),
        quote: quoteCard(quote, quote && library.row('book', quote.bookId)),
      };
    }),
    goalOnLockScreen,
  };
}

export function activityOf(
  library: Library,
  timer: ReadingTimer,
  today: Today,
  accent: AccentName,
): ActivityState {
  const t = i18n.getFixedT(null, ['timer', 'widgets']);
  const goal = goalBarOf(library, timer, today, Date.now());
  return {
    title: truncate(library.row('book', timer.bookId)?.title ?? timer.title, MAX_TITLE_LENGTH),
    runningCaption: upperCase(t('running')),
    pausedCaption: upperCase(t('paused')),
    pauseLabel: t('pause'),
    resumeLabel: t('resume'),
    stopLabel: t('stopTimer'),
    link: 'rafta://timer',
    stopLink: 'rafta://timer?stop=1',
    accent: accentTone(accent, 'dark').text,
    ...clockOf(timer),
    goal: { ...goal, label: t('widgets:goal.length', { goal: goal.length / MINUTE_MS }) },
  };
}
