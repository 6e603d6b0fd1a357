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
  detailOf?: (book: Book) => string;
}

const PAGE_SIZE = 15;
const SEARCH_OPTIONS = { limit: Infinity, entities: ['book'] } as const;

/** Some of the reader's books to tick. A long list gains a search field. */
export function BookChecklist({ books, ticked, onToggle, detailOf }: Props): ReactElement {
  const { t } = useTranslation(['book', 'common']);
  const [query, setQuery] = useState('');
  const [length, setLength] = useState(PAGE_SIZE);
  const { hits } = useLibrarySearch(query, SEARCH_OPTIONS);
  const matching = useMemo(() => {
    const found = new Set(hits.map(({ id }) => id));
    return query.trim() ? books.filter(({ id }) => found.has(id)) : books;
  }, [books, hits, query]);
  // A ticked book is always listed, even beyond the current page.
  const listed = matching.filter(({ id }, at) => at < length || ticked.includes(id));

  return (
    <>
      {books.length > PAGE_SIZE && (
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
            {detailOf && <Meta parts={detailOf(book)} />}
          </BookRow>
        ))}
        {listed.length === 0 && <Text tone="muted">{t('noMatch')}</Text>}
      </View>
      {listed.length < matching.length && (
        <Button
          variant="bare"
          label={t('common:showMore')}
          onPress={() => setLength(length + PAGE_SIZE)}
        />
      )}
    </>
  );
}
