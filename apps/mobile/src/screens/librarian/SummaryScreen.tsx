import { groupByStatus } from '@rafta/logic/books';
import { canSummarize } from '@rafta/logic/librarian';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { AnswerFrame } from '@/features/librarian/AnswerFrame';
import { BookChecklist } from '@/features/librarian/BookChecklist';
import { NothingToSend } from '@/features/librarian/NothingToSend';
import { RequestFrame } from '@/features/librarian/RequestFrame';
import { SummaryCard } from '@/features/librarian/SummaryCard';
import { useLibrarianCall } from '@/features/librarian/useLibrarianCall';
import type { ScreenProps } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useRows } from '@/state/records';

interface Params {
  bookId?: string;
}

export function SummaryScreen({
  navigation,
  route,
}: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation('librarian');
  const books = useRows('book');
  const isLocked = useIsLocked();
  const started = useMemo(() => {
    const groups = groupByStatus(books.filter((book) => canSummarize(book) && !isLocked(book.id)));
    return [groups.reading, groups.paused, groups.want, groups.finished].flat();
  }, [books, isLocked]);
  const chosen = started.find(({ id }) => id === route.params?.bookId);
  const book = chosen && { title: chosen.title, authors: chosen.authors, page: chosen.currentPage };
  const librarianCall = useLibrarianCall('summary', JSON.stringify(book));

  if (librarianCall.exchange) {
    return (
      <AnswerFrame librarianCall={librarianCall}>
        <SummaryCard {...librarianCall.exchange} coverUrl={chosen?.coverUrl ?? null} />
      </AnswerFrame>
    );
  }
  return (
    <RequestFrame
      librarianCall={librarianCall}
      payload={book ? { kind: 'summary', book } : null}
      instead={started.length === 0 && <NothingToSend kind="summary" />}
    >
      <Text tone="muted">{t('summary.lead')}</Text>
      <Section title={t('summary.list')}>
        <BookChecklist
          books={started}
          ticked={chosen ? [chosen.id] : []}
          onToggle={(bookId) => navigation.setParams({ bookId })}
          detailOf={({ currentPage: page }) => t('page', { page })}
        />
      </Section>
    </RequestFrame>
  );
}
