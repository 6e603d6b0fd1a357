import { groupByStatus } from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/forms/SearchField';
import { Sheet, type SheetProps } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { useLibrary } from '@/state/records';
import { BookRow } from './BookRow';
import { BooksSkeleton } from './BooksSkeleton';
import { useLibrarySearch } from '@/entities/search/useLibrarySearch';

interface ChoiceProps {
  /** The caller closes the sheet. */
  onPick: (book: Book) => void;
  /** Leaves out the books that cannot be chosen. */
  offers?: (book: Book) => boolean;
}

type Props = ChoiceProps &
  Pick<SheetProps, 'visible' | 'onClose' | 'onHidden' | 'title' | 'message'>;

const BOOKS_PER_PAGE = 20;
const BOOKS_ONLY = ['book'] as const;

/** Chooses one of the reader's books. Those being read come first. */
export function BookPickerSheet({ onPick, offers, title, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('book');
  return (
    <Sheet title={title ?? t('pick')} {...sheet}>
      <BookChoices onPick={onPick} offers={offers} />
    </Sheet>
  );
}

function BookChoices({ onPick, offers }: ChoiceProps): ReactElement {
  const { t } = useTranslation(['book', 'common']);
  const library = useLibrary();
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState(BOOKS_PER_PAGE);
  const { hits, complete } = useLibrarySearch(query, { limit: Infinity, entities: BOOKS_ONLY });
  const searching = query.trim() !== '';
  const books = useMemo(() => {
    if (searching) return hits.flatMap(({ id }) => library.row('book', id) ?? []);
    const { reading, paused, want, finished } = groupByStatus(library.rows('book'));
    return reading.concat(paused, want, finished);
  }, [hits, library, searching]);
  const offered = offers ? books.filter(offers) : books;
  const nothing =
    searching && !complete ? (
      <BooksSkeleton />
    ) : (
      <Text tone="muted" align="center">
        {t(library.count('book') > 0 ? 'noMatch' : 'noBooks')}
      </Text>
    );
  return (
    <>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <View>
        {offered.length === 0 && nothing}
        {offered.slice(0, shown).map((book) => (
          <BookRow key={book.id} book={book} onPress={() => onPick(book)} />
        ))}
      </View>
      {offered.length > shown && (
        <Button
          variant="bare"
          label={t('common:showMore')}
          onPress={() => setShown(shown + BOOKS_PER_PAGE)}
        />
      )}
    </>
  );
}
