import { unmarkPage, type Bookmark } from '@rafta/logic/pdf';
import { i18n } from '@/i18n';
import { saveWithUndo } from '@/state/undo';

export const removeBookmark = ({ bookId, page }: Bookmark): Promise<boolean> =>
  saveWithUndo(i18n.t('pdf:bookmarks.removed'), (library) => unmarkPage(library, bookId, page));
