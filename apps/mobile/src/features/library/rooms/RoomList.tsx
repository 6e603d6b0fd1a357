import { orderedRooms, unplacedBooks } from '@rafta/logic/shelving';
import BookCopy from 'lucide-react-native/icons/book-copy';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Caption } from '@/components/text/Meta';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { useNavigation } from '@/lib/navigation';
import { useLibrary } from '@/state/records';
import { makeStyles, useLayout } from '@/theme';
import { useFurnitureMenu } from '../furniture/useFurnitureMenu';
import { useNewBookcase } from '../furniture/useNewBookcase';
import { NoRooms } from './NoRooms';
import { RoomCard } from './RoomCard';

interface Props {
  width: number;
  selectedId: string | undefined;
  onOpen: (roomId: string) => void;
  /** Further rows, above the rooms. */
  children: ReactNode;
}

export function RoomList({ width, selectedId, onOpen, children }: Props): ReactElement {
  const { t } = useTranslation(['library', 'shelf']);
  const styles = useStyles();
  const { gutter } = useLayout();
  const navigation = useNavigation();
  const library = useLibrary();
  const menu = useFurnitureMenu();
  const newRoom = useNewBookcase();
  const rooms = orderedRooms(library);
  const books = library.count('book');
  const unplaced = unplacedBooks(library).length;

  const header = (
    <>
      {books > 0 && (
        <ContainerRow
          icon={BookCopy}
          title={t('allBooks')}
          meta={t('shelf:books', { count: books })}
          onPress={() => navigation.navigate('Books')}
        />
      )}
      {books > 0 && (
        <ContainerRow
          icon={Inbox}
          tone={unplaced > 0 ? 'accent' : undefined}
          title={t('shelf:unplaced')}
          meta={t('shelf:books', { count: unplaced })}
          onPress={() => navigation.navigate('Unplaced')}
        />
      )}
      {children}
      {rooms.length > 0 && (
        <Caption role="heading" aria-level={2} style={styles.caption}>
          {t('roomsCaption')}
        </Caption>
      )}
    </>
  );

  return (
    <>
      <FlatList
        data={rooms}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
        ListHeaderComponent={header}
        renderItem={({ item: room }) => (
          <RoomCard
            library={library}
            room={room}
            width={width - 2 * gutter}
            selected={room.id === selectedId}
            onPress={() => onOpen(room.id)}
            onMenu={menu.open}
          />
        )}
        ListEmptyComponent={<NoRooms onCreate={newRoom.open} />}
        ListFooterComponent={
          rooms.length > 0 ? (
            <ContainerRow
              create
              icon={Plus}
              title={t('shelf:create.room')}
              onPress={newRoom.open}
            />
          ) : null
        }
      />
      {menu.sheets}
      {newRoom.sheet}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { flexGrow: 1, paddingBottom: space.xxl },
  caption: { marginTop: space.section },
}));
