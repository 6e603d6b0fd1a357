import { orderedBookcases } from '@rafta/logic/shelving';
import { bookcaseSize } from '@rafta/tokens';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useNavigation } from '@/lib/navigation';
import { useLibrary } from '@/state/records';
import { makeStyles, useLayout, useTheme } from '@/theme';
import type { Piece } from '../furniture/useFurnitureMenu';
import { useNewBookcase } from '../furniture/useNewBookcase';
import { BookcaseMiniature } from './BookcaseMiniature';

export type RoomPreviewSlot = ComponentType<{ roomId: string; width: number }>;

interface Props {
  roomId: string;
  width: number;
  Preview: RoomPreviewSlot;
  onMenu: (piece: Piece) => void;
}

export function BookcaseGrid({ roomId, width, Preview, onMenu }: Props): ReactElement {
  const { t } = useTranslation(['library', 'shelf']);
  const { space } = useTheme();
  const styles = useStyles();
  const { gutter } = useLayout();
  const navigation = useNavigation();
  const library = useLibrary();
  const { open, sheet } = useNewBookcase(roomId);
  const bookcases = orderedBookcases(library, roomId);
  const span = width - 2 * gutter + space.xl;
  const columns = Math.max(2, Math.floor(span / (bookcaseSize.miniWidth + space.xl)));
  return (
    <>
      <FlatList
        key={columns}
        data={bookcases}
        numColumns={columns}
        initialNumToRender={3}
        columnWrapperStyle={styles.row}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
        renderItem={({ item: bookcase }) => (
          <BookcaseMiniature
            library={library}
            bookcase={bookcase}
            width={span / columns - space.xl}
            onPress={() => navigation.navigate('Bookcase', { bookcaseId: bookcase.id })}
            onMenu={onMenu}
          />
        )}
        ListHeaderComponent={<Preview key={roomId} roomId={roomId} width={width - 2 * gutter} />}
        ListEmptyComponent={
          <EmptyState
            icon={LibraryBig}
            title={t('empty.roomTitle')}
            message={t('empty.room')}
            action={{ label: t('shelf:create.bookcase'), onPress: open }}
          />
        }
        ListFooterComponent={
          bookcases.length > 0 ? (
            <ContainerRow create icon={Plus} title={t('shelf:create.any')} onPress={open} />
          ) : null
        }
      />
      {sheet}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { flexGrow: 1, paddingBottom: space.xxl },
  row: { alignItems: 'flex-end', gap: space.xl, paddingVertical: space.md },
}));
