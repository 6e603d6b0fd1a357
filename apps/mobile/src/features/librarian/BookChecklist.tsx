import type { Book } from '@rafta/types';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Meta } from '@/components/text/Meta';
import { SearchField } from '@/components/forms/SearchField';
import { Text } from '@/components/text/Text';
import { BookRow } from '@/entities/book/BookRow';
import { useLibrarySearch } from '@/entities/search/useLibrarySearch';

interface Props {
  books: readonly Book[];
  ticked: readonly string[];
  onToggle: (bookId: string) => void;
  detailOf: (book: Book) => string;
}

const AT_A_TIME = 15;
const EVERY_BOOK = { limit: Infinity, entities: ['book'] } as const;

/** Some of the reader's books to tick. A long list gains a search field. */
export function BookChecklist({ books, ticked, onToggle, detailOf }: Props): ReactElement {
  const { t } = useTranslation(['book', 'common']);
  const [query, setQuery] = useState('');
  const [length, setLength] = useState(AT_A_TIME);
  const { hits } = useLibrarySearch(query, EVERY_BOOK);
  const matching = useMemo(() => {
    const found = new Set(hits.map(({ id }) => id));
    return query.trim() ? books.filter(({ id }) => found.has(id)) : books;
  }, [books, hits, query]);
  // A ticked book stays in sight, however far down it stands.
  const listed = matching.filter(({ id }, at) => at < length || ticked.includes(id));

  return (
    <>
      {books.length > AT_A_TIME && (
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      )}
      <View>
        {listed.map((book) => (
          <BookRow
            key={book.id}
            book={book}
            selected={ticked.includes(book.id)}
            onPress={() => onToggle(book.id)}
          >
            <Meta parts={detailOf(book)} />
          </BookRow>
        ))}
        {listed.length === 0 && <Text tone="muted">{t('noMatch')}</Text>}
      </View>
      {listed.length < matching.length && (
        <Button
          variant="bare"
          label={t('common:showMore')}
          onPress={() => setLength(length + AT_A_TIME)}
        />
      )}
    </>
  );
}
