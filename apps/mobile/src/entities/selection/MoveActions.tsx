import {
  indexAtPosition,
  locate,
  locateShelf,
  placeBooks,
  isShelvable,
} from '@rafta/logic/shelving';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import { useLibrary } from '@/state/records';
import { saveWithUndo } from '@/state/undo';
import { shelfPath } from '@/entities/shelf/placeNames';
import { ShelfPickerSheet } from '@/entities/shelf/ShelfPickerSheet';
import { ActionTile } from './ActionTile';
import type { Selection } from './useSelection';

/** Moves the selected books without a drag: to another shelf, or along their own. */
export function MoveActions({ selection }: { selection: Selection }): ReactElement {
  const { t } = useTranslation(['shelf', 'selection']);
  const library = useLibrary();
  const [asking, setAsking] = useState<'shelf' | 'position' | null>(null);
  const close = (): void => setAsking(null);

  const books = [...(selection.ids ?? [])]
    .flatMap((id) => library.row('book', id) ?? [])
    .filter(isShelvable);
  const place = books[0] ? locate(library, books[0].id) : null;
  const together = place && books.every((book) => book.shelfId === place.shelf.id) ? place : null;
  const lastPosition = together ? library.count('book', together.shelf.id) - books.length + 1 : 1;
  const range = t('selection:move.positionRange', { max: lastPosition });
  const isPosition = (text: string): boolean =>
    /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= lastPosition;

  async function move(shelfId: string | null, index?: number): Promise<void> {
    const ids = books.map(({ id }) => id);
    const name = shelfPath(t, locateShelf(library, shelfId));
    const message = t('selection:move.done', { count: ids.length, name });
    if (!(await saveWithUndo(message, (current) => placeBooks(current, ids, shelfId, index))))
      return;
    selection.setIds(null);
  }

  return (
    <>
      <ActionTile
        icon={ArrowRightLeft}
        label={t('moveTo')}
        disabled={books.length === 0}
        onPress={() => setAsking('shelf')}
      />
      {lastPosition > 1 && (
        <ActionTile
          icon={MoveHorizontal}
          label={t('selection:move.position')}
          onPress={() => setAsking('position')}
        />
      )}
      <ShelfPickerSheet visible={asking === 'shelf'} onClose={close} onPick={move} />
      {together && (
        <PromptSheet
          visible={asking === 'position'}
          onClose={close}
          title={t('selection:move.positionTitle')}
          label={t(
            together.kind === 'pile'
              ? 'selection:move.positionInPile'
              : 'selection:move.positionLabel',
          )}
          hint={range}
          inputMode="numeric"
          initialValue={String(Math.min(together.position, lastPosition))}
          submitLabel={t('selection:move.submit')}
          validate={(text) => (isPosition(text) ? undefined : range)}
          onSubmit={(text) =>
            move(together.shelf.id, indexAtPosition(together.kind, Number(text), lastPosition))
          }
        />
      )}
    </>
  );
}
