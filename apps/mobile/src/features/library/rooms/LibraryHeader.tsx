import { countListedBooks } from '@rafta/logic/books';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { IconButton } from '@/components/controls/IconButton';
import { useNavigation } from '@/lib/navigation';
import { useCount, useLibraryValue } from '@/state/records';
import { useSyncStatus } from '@/state/syncStatus';
import { useAddBook } from '@/entities/book/useAddBook';

export function LibraryHeader({ badge }: { badge: ReactNode }): ReactElement {
  const { t } = useTranslation(['library', 'shelf', 'book']);
  const navigation = useNavigation();
  const addBook = useAddBook();
  const books = useLibraryValue(countListedBooks);
  const rooms = useCount('room');
  // On a new device, "0 books" would read as a lost library.
  const isKnown = useSyncStatus(({ hasPulled }) => hasPulled) || books + rooms > 0;
  return (
    <Header
      title={t('title')}
      meta={
        isKnown ? [t('shelf:books', { count: books }), t('rooms', { count: rooms })] : t('onItsWay')
      }
      actions={
        <>
          {badge}
          <IconButton
            icon={Search}
            label={t('search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton icon={Plus} variant="solid" label={t('book:add')} onPress={() => addBook()} />
        </>
      }
    />
  );
}
