import { untitledBook } from '@rafta/logic/catalogue';
import { compareShelf, makeShelfMove, movesFor, type Finding } from '@rafta/logic/checking';
import { useNeedsPro } from '@/entities/plan/useNeedsPro';
import { useNavigation } from '@/lib/navigation';
import { onSaved, save } from '@/state/save';
import { saveNewBook } from '../saveNewBook';
import { correctSighting, currentCheck, sightingsOf } from './checks';

/** Takes a new book for an unknown spine, and stands it where that was seen. */
async function adopt(shelfId: string, key: string, bookId: string): Promise<void> {
  await save((library) => {
    const { findings } = compareShelf(library, shelfId, sightingsOf(currentCheck(shelfId)));
    const book = library.row('book', bookId);
    const [move] = movesFor(
      findings.flatMap((finding): Finding | [] => {
        if (finding.key === key) return { ...finding, book, kind: 'unplaced' };
        return finding.kind === 'inPlace' ? finding : [];
      }),
    );
    return move ? makeShelfMove(library, shelfId, move) : [];
  });
  correctSighting(shelfId, key, { bookId, isCertain: true });
}

/** A barcode is added at once. A spine opens Add a book, with what was read on it. */
export function useAddUnknown(shelfId: string): (finding: Finding) => Promise<void> {
  const navigation = useNavigation();
  const needsPro = useNeedsPro();
  return async ({ key, text, appearances }) => {
    if (needsPro) return navigation.navigate('Paywall');
    if (appearances.length === 0 && text) {
      const bookId = await saveNewBook(untitledBook(text), shelfId);
      return bookId ? adopt(shelfId, key, bookId) : undefined;
    }
    const stop = (): void => stops.forEach((stopOne) => stopOne());
    const stops = [
      navigation.addListener('focus', stop),
      onSaved((edits) => {
        const added = edits.find(
          (edit) => 'set' in edit && 'shelfId' in edit.set && !edit.housekeeping,
        );
        if (!added) return;
        stop();
        void adopt(shelfId, key, added.entityId);
      }),
    ];
    navigation.navigate('AddBook', { shelfId, query: text, after: 'back' });
  };
}
