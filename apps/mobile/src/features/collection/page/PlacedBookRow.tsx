import type { Book } from '@rafta/types';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Meta, type MetaParts } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { BookRow } from '@/entities/book/BookRow';
import { StatusPill } from '@/entities/book/StatusPill';
import { selectableItem, type Selection } from '@/entities/selection/useSelection';
import { useLocationText } from '@/entities/shelf/useLocationText';
import { useNavigation } from '@/lib/navigation';
import { useTheme } from '@/theme';

interface Props {
  book: Book;
  selection: Selection;
  meta: MetaParts;
  trailing?: ReactNode;
}

/** A book with where it stands and whether it has been read. */
export function PlacedBookRow({ book, selection, meta, trailing }: Props): ReactElement {
  const { space } = useTheme();
  const navigation = useNavigation();
  const place = useLocationText(book.id);
  return (
    <BookRow
      {...selectableItem(selection, book)}
      trailing={trailing}
      onPress={() =>
        selection.ids ? selection.toggle(book) : navigation.push('Book', { bookId: book.id })
      }
    >
      <Text variant="small">{place}</Text>
      <View
        style={{ flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.xxs }}
      >
        <StatusPill status={book.status} />
        <Meta parts={meta} numberOfLines={1} style={{ flexShrink: 1 }} />
      </View>
    </BookRow>
  );
}
