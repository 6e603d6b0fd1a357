import type { SearchHit } from '@rafta/logic/search';
import type { Book } from '@rafta/types';
import Info from 'lucide-react-native/icons/info';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { useRow } from '@/state/records';
import { makeStyles, useTheme } from '@/theme';
import { useLocationText } from '@/entities/shelf/useLocationText';
import { placeIcon } from '../placeIcon';
import { useShowOnShelf } from '../useShowOnShelf';
import { BookRow } from '@/entities/book/BookRow';
import { selectableItem, type Selection } from '@/entities/selection/useSelection';
import { Excerpt } from './Excerpt';

export interface HitSlots {
  /** A further button for a book that is on a shelf. */
  ShelvedAction: ComponentType<{ book: Book }>;
}

interface Props extends SearchHit, HitSlots {
  /** What to mark in a note or a quote. */
  query: string;
  selection: Selection;
}

/** A shelved book leads to its spine; a note, a quote or an unplaced book to the book's screen. */
export function SearchHitRow({
  query,
  selection,
  ShelvedAction,
  ...hit
}: Props): ReactElement | null {
  const { t } = useTranslation('search');
  const { accent, size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const showOnShelf = useShowOnShelf();
  const book = useRow('book', hit.bookId);
  const place = useLocationText(hit.bookId);
  if (!book) return null;
  const open = (): void => navigation.navigate('Book', { bookId: book.id });
  const toSpine = hit.entity === 'book' && book.shelfId !== null && !selection.ids;
  return (
    <BookRow
      {...selectableItem(selection, book)}
      onPress={() => (toSpine ? showOnShelf(book.id) : selection.press(book))}
      trailing={
        toSpine && (
          <View style={styles.actions}>
            <ShelvedAction book={book} />
            <IconButton
              variant="bare"
              icon={Info}
              label={t('details', { title: book.title })}
              onPress={open}
            />
          </View>
        )
      }
    >
      {hit.entity !== 'book' && <Excerpt entity={hit.entity} id={hit.id} query={query} />}
      <View style={styles.place}>
        <Icon icon={placeIcon(book)} size={size.iconSmall} color={accent.text} />
        <Text variant="small" style={styles.words}>
          {place}
        </Text>
      </View>
    </BookRow>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { flexDirection: 'row' },
  place: { flexDirection: 'row', gap: space.xs, marginTop: space.xxs },
  words: { flex: 1 },
}));
