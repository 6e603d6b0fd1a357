import { wishForBook, type SoughtBook, type Work } from '@rafta/logic/collection';
import { i18n } from '@/i18n';
import { saveWithUndo } from '@/state/undo';

export const saveWish = (book: SoughtBook & Work): Promise<boolean> =>
  saveWithUndo(i18n.t('wishes:saved'), (library) => [wishForBook(library, book)]);
