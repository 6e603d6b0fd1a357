import { percentRead } from '@rafta/logic/books';
import type { GoalProgress, WidgetCard } from '@rafta/logic/reading';
import type { Book, Row } from '@rafta/types';
import { memoize } from 'es-toolkit';
import { i18n } from '@/i18n';
import { formatPercent } from '@/i18n/format';
import { capitals, shortened, TITLE_LENGTH } from './words';

const QUOTE_LENGTH = 280;
const BLANK = { detail: '', note: '', figure: '', percent: null, link: 'rafta://reading' };

const t = i18n.getFixedT(null, 'widgets');

const captionsIn = memoize((_language: string) => ({
  book: capitals(t('book.caption')),
  goal: capitals(t('goal.caption')),
  quote: capitals(t('quote.caption')),
}));

export function bookCard(book: Book | undefined): WidgetCard {
  const caption = captionsIn(i18n.language).book;
  if (!book) return { ...BLANK, caption, headline: t('book.none'), detail: t('book.choose') };
  const { currentPage: page, pageCount } = book;
  const percent = percentRead(book);
  return {
    caption,
    headline: shortened(book.title, TITLE_LENGTH),
    detail: shortened(book.authors.join(', '), TITLE_LENGTH),
    note: pageCount === null ? t('page', { page }) : t('book.pageOf', { page, pageCount }),
    figure: percent === null ? '—' : formatPercent(percent / 100),
    percent,
    link: `rafta://books/${book.id}`,
  };
}

export function goalCard({ minutes, dailyMinutes, met, streakDays }: GoalProgress): WidgetCard {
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

export function quoteCard(quote: Row<'quote'> | undefined, book: Book | undefined): WidgetCard {
  const card = { ...BLANK, caption: captionsIn(i18n.language).quote };
  if (!quote || !book) {
    return { ...card, headline: t('quote.none'), detail: t('quote.add'), link: 'rafta://quotes' };
  }
  const title = shortened(book.title, TITLE_LENGTH);
  return {
    ...card,
    headline: shortened(quote.text, QUOTE_LENGTH),
    detail: quote.page === null ? title : `${title} · ${t('page', { page: quote.page })}`,
    link: `rafta://passages/quote/${quote.id}`,
  };
}
