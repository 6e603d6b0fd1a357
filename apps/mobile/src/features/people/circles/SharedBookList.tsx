import { listSharedBooks, type SharedBook } from '@rafta/types/endpoints/circles';
import BookSearch from 'lucide-react-native/icons/book-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePagedEndpoint } from '@/api/pagedQueries';
import { Divider } from '@/components/layout/Divider';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Pill } from '@/components/display/Pill';
import { useNavigation } from '@/lib/navigation';
import { useMyId } from '@/state/session';
import { SearchedList } from '../community/SearchedList';
import { UnlessSuspended } from '../community/UnlessSuspended';
import { SharedBookSheet } from './SharedBookSheet';
import { ShownBookRow } from './ShownBookRow';

const keyOf = ({ owner, id }: SharedBook): string => `${owner.id}/${id}`;

/** The books of one circle or, without one, those that friends share in any. */
export function SharedBookList({ circleId }: { circleId?: string }): ReactElement {
  const { t } = useTranslation('circles');
  const { navigate } = useNavigation();
  const myId = useMyId();
  const [q, setQ] = useState('');
  const [openKey, setOpenKey] = useState<string>();
  const pages = usePagedEndpoint(listSharedBooks, { circleId, q });
  // Looked up anew, so that the sheet goes when its owner is blocked.
  const opened = pages.data?.pages
    .flatMap(({ books }) => books)
    .find((book) => keyOf(book) === openKey);

  function draw(book: SharedBook): ReactElement {
    const isMine = book.owner.id === myId;
    const owner = isMine ? t('books.mine') : t('books.from', { name: book.owner.nickname });
    return (
      <View style={{ flexGrow: 1, justifyContent: 'space-between' }}>
        <ShownBookRow
          book={book}
          lines={[book.authors.join(', '), owner]}
          onPress={() => (isMine ? navigate('Book', { bookId: book.id }) : setOpenKey(keyOf(book)))}
        >
          {book.lent && <Pill tone="warning" label={t('books.lent')} />}
        </ShownBookRow>
        <Divider />
      </View>
    );
  }

  return (
    <UnlessSuspended>
      <SearchedList
        label={t('books.search')}
        itemsOf={({ books }) => books}
        pages={pages}
        keyOf={keyOf}
        draw={draw}
        searched={q}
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
    </UnlessSuspended>
  );
}
