import { booksRead, ratedBook, unreadAtHome } from '@rafta/logic/librarian';
import { LIBRARIAN_LIMITS, type Book } from '@rafta/types';
import { difference, pick } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/controls/Segmented';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/text/Text';
import { AnswerFrame } from '@/features/librarian/AnswerFrame';
import { BookSection } from '@/features/librarian/BookSection';
import { NothingToSend } from '@/features/librarian/NothingToSend';
import { RequestFrame } from '@/features/librarian/RequestFrame';
import { Suggestions } from '@/features/librarian/Suggestions';
import { useLibrarianCall } from '@/features/librarian/useLibrarianCall';
import { useLibrary } from '@/state/records';

const MAX_RECENT_READS = 10;
const SOURCES = ['anywhere', 'home'] as const;

export function RecommendScreen(): ReactElement {
  const { t } = useTranslation('librarian');
  const librarianCall = useLibrarianCall('recommend');
  const library = useLibrary();
  const [source, setSource] = useState<(typeof SOURCES)[number]>('anywhere');
  const [tickedReads, setTickedReads] = useState<string[]>([]);
  const [tickedUnread, setTickedUnread] = useState<string[]>([]);
  const reads = useMemo(() => booksRead(library), [library]);
  const atHome = useMemo(
    () => (source === 'home' ? unreadAtHome(library, reads) : undefined),
    [library, reads, source],
  );

  const suggestions = librarianCall.exchange?.reply.suggestions;
  if (suggestions) {
    return (
      <AnswerFrame librarianCall={librarianCall}>
        <Suggestions suggestions={suggestions} />
      </AnswerFrame>
    );
  }

  const booksWith = (ids: string[]): Book[] => ids.flatMap((id) => library.row('book', id) ?? []);
  const books = booksWith(tickedReads).map((book) => ({
    ...ratedBook(library, book),
    id: book.id,
  }));
  const unread =
    atHome && booksWith(tickedUnread).map((book) => pick(book, ['id', 'title', 'authors']));
  const isComplete = books.length > 0 && unread?.length !== 0;

  function problem(): string | undefined {
    if (books.length > LIBRARIAN_LIMITS.reads) return t('recommend.tooMany');
    return unread && unread.length > LIBRARIAN_LIMITS.unread
      ? t('recommend.tooManyUnread')
      : undefined;
  }
  function ratingOf(book: Book): string {
    const { stars } = ratedBook(library, book);
    return stars ? t('stars', { count: stars }) : '';
  }
  function untick(ids: string[]): void {
    setTickedReads((before) => difference(before, ids));
    setTickedUnread((before) => difference(before, ids));
  }

  return (
    <RequestFrame
      librarianCall={librarianCall}
      payload={isComplete ? { kind: 'recommend', books, unread } : null}
      onUntick={untick}
      problem={problem()}
      instead={reads.length === 0 && <NothingToSend kind="recommend" />}
    >
      <Segmented
        label={t('recommend.source')}
        options={SOURCES.map((value) => ({ value, label: t(`recommend.sources.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      <Text tone="muted">{t(atHome ? 'recommend.leadAtHome' : 'recommend.lead')}</Text>
      {atHome?.length === 0 && <Notice message={t('recommend.noUnread')} />}
      <BookSection
        title={t('recommend.list')}
        books={reads}
        ticked={tickedReads}
        onChange={setTickedReads}
        shortcut={{ label: t('recommend.tickLatest'), count: MAX_RECENT_READS }}
        detailOf={ratingOf}
      />
      {atHome && atHome.length > 0 && (
        <BookSection
          title={t('recommend.candidates')}
          books={atHome}
          ticked={tickedUnread}
          onChange={setTickedUnread}
          shortcut={{
            label: t(
              atHome.length > LIBRARIAN_LIMITS.unread
                ? 'recommend.tickClosest'
                : 'recommend.tickAll',
            ),
            count: LIBRARIAN_LIMITS.unread,
          }}
        />
      )}
    </RequestFrame>
  );
}
