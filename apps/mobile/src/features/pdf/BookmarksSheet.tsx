import { typedLine } from '@rafta/logic/books';
import { listBookmarks, type Bookmark } from '@rafta/logic/pdf';
import { RECORD_KINDS } from '@rafta/types';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/controls/IconButton';
import { IconTile } from '@/components/text/IconTile';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { RowText } from '@/components/text/RowText';
import { Sheet } from '@/components/sheets/Sheet';
import { Tappable } from '@/components/controls/Tappable';
import { useChildren } from '@/state/records';
import { saveEdit } from '@/state/undo';
import { makeStyles } from '@/theme';
import type { PdfSheetProps } from './usePdfPosition';
import { removeBookmark } from './removeBookmark';

const MAX_NAME_LENGTH = RECORD_KINDS.bookmark.schema.shape.label.unwrap().maxLength ?? Infinity;

export function BookmarksSheet({ book, position, visible, onClose }: PdfSheetProps): ReactElement {
  const { t } = useTranslation('pdf');
  const styles = useStyles();
  const bookmarks = listBookmarks(useChildren('bookmark', book.id));
  const [naming, setNaming] = useState<Bookmark>();

  async function rename(entityId: string, name: string): Promise<void> {
    const set = { label: typedLine(name) || null };
    if (await saveEdit(() => [{ entity: 'bookmark', entityId, set }])) setNaming(undefined);
  }

  function row(bookmark: Bookmark): ReactElement {
    const { id, label, page } = bookmark;
    const where = t('page', { page });
    return (
      <View key={id} style={styles.row}>
        <Tappable
          style={[styles.row, styles.open]}
          onPress={() => {
            onClose();
            position.goTo(page);
          }}
        >
          <IconTile
            icon={BookmarkIcon}
            size="small"
            tone={page === position.page ? 'accent' : undefined}
          />
          <RowText label={label ?? where} description={label ? where : undefined} />
        </Tappable>
        <IconButton
          variant="bare"
          icon={PenLine}
          label={t('bookmarks.rename', { page })}
          onPress={() => setNaming(bookmark)}
        />
        <IconButton
          variant="bare"
          icon={Trash}
          label={t('bookmarks.remove', { page })}
          onPress={() => removeBookmark(bookmark)}
        />
      </View>
    );
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('bookmarks.title')}>
      {bookmarks.length > 0 ? (
        <View>{bookmarks.map(row)}</View>
      ) : (
        <EmptyState
          icon={BookmarkIcon}
          title={t('bookmarks.emptyTitle')}
          message={t('bookmarks.emptyMessage')}
        />
      )}
      <PromptSheet
        visible={naming !== undefined}
        onClose={() => setNaming(undefined)}
        title={t('page', { page: naming?.page ?? position.page })}
        label={t('bookmarks.name')}
        initialValue={naming?.label ?? ''}
        limit={MAX_NAME_LENGTH}
        validate={({ length }) => (length > MAX_NAME_LENGTH ? t('bookmarks.tooLong') : undefined)}
        onSubmit={(name) => naming && rename(naming.id, name)}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  open: { flex: 1, gap: space.md, minHeight: size.row },
}));
