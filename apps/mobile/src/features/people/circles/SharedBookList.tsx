import { listSharedBooks, type SharedBook } from '@rafta/types/endpoints/circles';
import BookSearch from 'lucide-react-native/icons/book-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePagedEndpoint } from '@/api/pagedQueries';
import { Pill } from '@/components/display/Pill';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Divider } from '@/components/layout/Divider';
import { Sheet } from '@/components/sheets/Sheet';
import { Meta } from '@/components/text/Meta';
import { useNavigation } from '@/lib/navigation';
import { useMyId } from '@/state/session';
import { PersonRow } from '../PersonRow';
import { SearchableList } from '../SearchableList';
import { SuspensionGate } from '../SuspensionGate';
import { PlainBookRow } from '../PlainBookRow';

const keyOf = ({ owner, id }: SharedBook): string => `${owner.id}/${id}`;

/** The books of one circle or, without one, those that friends share in any. */
export function SharedBookList({ circleId }: { circleId?: string }): ReactElement {
  const { t } = useTranslation('circles');
  const { navigate } = useNavigation();
  const myId = useMyId();
  const [q, setQ] = useState('');
  const [openKey, setOpenKey] = useState<string>();
  const pages = usePagedEndpoint(listSharedBooks, { circleId, q });
  // Looked up on each render, so that the sheet closes when the book's owner is blocked.
  const opened = pages.data?.pages
    .flatMap(({ books }) => books)
    .find((book) => keyOf(book) === openKey);

  function renderItem(book: SharedBook): ReactElement {
    const isMine = book.owner.id === myId;
    const owner = isMine ? t('books.mine') : t('books.from', { name: book.owner.nickname });
    return (
      <View style={{ flexGrow: 1, justifyContent: 'space-between' }}>
        <PlainBookRow
          book={book}
          lines={[book.authors.join(', '), owner]}
          onPress={() => (isMine ? navigate('Book', { bookId: book.id }) : setOpenKey(keyOf(book)))}
        >
          {book.lent && <Pill tone="warning" label={t('books.lent')} />}
        </PlainBookRow>
        <Divider />
      </View>
    );
  }

  return (
    <SuspensionGate>
      <SearchableList
        label={t('books.search')}
        itemsOf={({ books }) => books}
        pages={pages}
        keyOf={keyOf}
        renderItem={renderItem}
        query={q}
        onSearch={setQ}
        empty={
          <EmptyState
            icon={BookSearch}
            tone="neutral"
            title={t(q ? 'books.noneTitle' : 'books.emptyTitle')}
            message={t(q ? 'books.noneText' : 'books.emptyText')}
          />
        }
      />
      <SharedBookSheet book={opened} onClose={() => setOpenKey(undefined)} />
    </SuspensionGate>
  );
}

interface Props {
  book: SharedBook | undefined;
  onClose: () => void;
}

function SharedBookSheet({ book, onClose }: Props): ReactElement {
  const { t } = useTranslation('circles');
  return (
    <Sheet
      visible={Boolean(book)}
      title={book?.title}
      message={book?.authors.join(', ')}
      onClose={onClose}
    >
      {book && (
        <>
          <Meta
            parts={[
              { name: book.publisher },
              book.year,
              book.pageCount && t('books.pages', { count: book.pageCount }),
            ]}
          />
          <PersonRow person={book.owner} />
          <Notice
            message={book.lent ? t('books.out') : t('books.ask', { name: book.owner.nickname })}
          />
        </>
      )}
    </Sheet>
  );
}
