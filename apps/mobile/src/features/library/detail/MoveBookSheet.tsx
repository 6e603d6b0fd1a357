import { placeBooks } from '@rafta/logic/shelving';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveMove } from '@/state/undo';
import { ShelfPickerSheet } from '@/entities/shelf/ShelfPickerSheet';
import type { BookSheetProps } from '@/entities/book/bookPart';

export function MoveBookSheet({ book, ...sheet }: BookSheetProps): ReactElement {
  const { t } = useTranslation('detail');
  return (
    <ShelfPickerSheet
      {...sheet}
      title={book.shelfId ? undefined : t('place.ask')}
      currentShelfId={book.shelfId}
      onPick={(shelfId) =>
        shelfId !== book.shelfId && saveMove((library) => placeBooks(library, [book.id], shelfId))
      }
    />
  );
}
