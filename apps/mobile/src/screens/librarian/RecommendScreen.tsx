import { booksRead, ratedBook } from '@rafta/logic/librarian';
import { LIBRARIAN_LIMITS, type Book } from '@rafta/types';
import { difference, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { AnswerFrame } from '@/features/librarian/AnswerFrame';
import { BookChecklist } from '@/features/librarian/BookChecklist';
import { NothingToSend } from '@/features/librarian/NothingToSend';
import { RequestFrame } from '@/features/librarian/RequestFrame';
import { Suggestions } from '@/features/librarian/Suggestions';
import { useLibrarianCall } from '@/features/librarian/useLibrarianCall';
import { useLibrary } from '@/state/records';

const MAX_RECENT_READS = 10;

export function RecommendScreen(): ReactElement {
  const { t } = useTranslation(['librarian', 'common']);
  const librarianCall = useLibrarianCall('recommend');
  const library = useLibrary();
  const reads = booksRead(library);
  const [ticked, setTicked] = useState<string[]>([]);

  const suggestions = librarianCall.exchange?.reply.suggestions;
  if (suggestions) {
    return (
      <AnswerFrame librarianCall={librarianCall}>
        <Suggestions suggestions={suggestions} />
      </AnswerFrame>
    );
  }

  const books = ticked
    .flatMap((id) => library.row('book', id) ?? [])
    .map((book) => ({ ...ratedBook(library, book), id: book.id }));
  const shortcut =
    ticked.length > 0
      ? { label: t('common:clear'), onPress: () => setTicked([]) }
      : {
          label: t('recommend.tickLatest'),
          onPress: () => setTicked(reads.slice(0, MAX_RECENT_READS).map(({ id }) => id)),
        };
  function ratingOf(book: Book): string {
    const { stars } = ratedBook(library, book);
    return stars ? t('stars', { count: stars }) : '';
  }

  return (
    <RequestFrame
      librarianCall={librarianCall}
      payload={books.length > 0 ? { kind: 'recommend', books } : null}
      onUntick={(ids) => setTicked((before) => difference(before, ids))}
      problem={books.length > LIBRARIAN_LIMITS.reads ? t('recommend.tooMany') : undefined}
      instead={reads.length === 0 && <NothingToSend kind="recommend" />}
    >
      <Text tone="muted">{t('recommend.lead')}</Text>
      <Section title={t('recommend.list')} action={shortcut}>
        <BookChecklist
          books={reads}
          ticked={ticked}
          onToggle={(id) => setTicked(xor(ticked, [id]))}
          detailOf={ratingOf}
        />
      </Section>
    </RequestFrame>
  );
}
