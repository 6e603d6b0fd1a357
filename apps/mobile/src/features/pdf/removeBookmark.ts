import { markPage, unmarkPage, type Bookmark } from '@rafta/logic/pdf';
import { i18n } from '@/i18n';
import { save } from '@/state/save';
import { showToast } from '@/state/toasts';

/** Offers undo if the reader had named the bookmark. */
export async function removeBookmark({ bookId, page, label }: Bookmark): Promise<void> {
  if (!(await save((library) => unmarkPage(library, bookId, page))) || !label) return;
  showToast(i18n.t('pdf:bookmarks.removed'), {
    action: {
      label: i18n.t('common:undo'),
      onPress: () => void save(() => markPage(bookId, page, label)),
    },
  });
}
