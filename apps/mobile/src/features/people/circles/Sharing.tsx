import { isMine } from '@rafta/logic/plans';
import { sortByText } from '@rafta/logic/text';
import type { Book } from '@rafta/types';
import type { Circle } from '@rafta/types/endpoints/circles';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '@/components/text/Meta';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { useNavigation } from '@/lib/navigation';
import { useLibrary } from '@/state/records';
import { useTheme } from '@/theme';
import { LongList } from '@/components/lists/LongList';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { BookRow } from '@/entities/book/BookRow';
import { setShared } from './ShareSwitch';
import { ShelfSharing } from './ShelfSharing';

/** All that the reader shares with one circle. */
export function Sharing({ circle }: { circle: Circle }): ReactElement {
  const { t } = useTranslation('circles');
  const { navigate } = useNavigation();
  const { space } = useTheme();
  const library = useLibrary();
  const [picking, setPicking] = useState(false);
  const sharedIds = new Set(circle.sharedByMe.book);
  const books = [...sharedIds].flatMap((id) => library.row('book', id) ?? []);
  const setBook = ({ id }: Book, shared: boolean): Promise<void> =>
    setShared({ circleId: circle.id, kind: 'book', itemId: id }, shared);

  return (
    <>
      <LongList
        data={sortByText(books, ({ title }) => title)}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={{ gap: space.section, paddingTop: space.sm }}>
            <Notice message={t('sharing.text')} />
            <ShelfSharing circle={circle} />
            <View>
              <Caption role="heading" aria-level={2}>
                {t('sharing.books')}
              </Caption>
              <ContainerRow
                create
                icon={Plus}
                title={t('sharing.add')}
                onPress={() => setPicking(true)}
              />
            </View>
          </View>
        }
        renderItem={({ item }) => (
          <BookRow
            book={item}
            onPress={() => navigate('Book', { bookId: item.id })}
            trailing={
              <IconButton
                icon={X}
                variant="bare"
                label={t('sharing.stop', { title: item.title })}
                onPress={() => setBook(item, false)}
              />
            }
          />
        )}
      />
      <BookPickerSheet
        visible={picking}
        title={t('sharing.add')}
        offers={(book) => isMine(book) && !sharedIds.has(book.id)}
        onClose={() => setPicking(false)}
        onPick={(book) => {
          setPicking(false);
          void setBook(book, true);
        }}
      />
    </>
  );
}
