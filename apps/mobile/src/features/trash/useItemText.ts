import { isShelvable } from '@rafta/logic/shelving';
import { formerPlaceOf, formerTierOf, type RowOfKind, type TrashItem } from '@rafta/logic/trash';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFeelingName } from '@/entities/review/useFeelingName';
import { useFormat } from '@/i18n/useFormat';
import { useLibrary } from '@/state/records';
import { NOUNS, rowName } from '@/entities/shelf/placeNames';

interface ItemText {
  /** What a reader knows it by: its name, its text or its date. */
  titleOf(item: RowOfKind): string;
  /** "Salon › Pencere yanı › Raf 2", or the book that it belongs to. */
  placeOf(item: TrashItem): string;
  kindOf(item: RowOfKind): string;
}

export function useItemText(): ItemText {
  const { t } = useTranslation('trash');
  const { t: shelf } = useTranslation('shelf');
  const { formatDate, formatPartialDate, formatTimeSpent } = useFormat();
  const feelingName = useFeelingName();
  const library = useLibrary();

  function nameOf({ entity, row }: RowOfKind): string {
    switch (entity) {
      case 'room':
      case 'bookcase':
      case 'savedFilter':
        return row.name;
      case 'shelf':
        return rowName(shelf, formerTierOf(library, row));
      case 'book':
      case 'wishItem':
        return row.title;
      case 'quote':
      case 'note':
        return row.text;
      case 'review':
        return row.text || feelingName(row.feeling);
      case 'read':
        return compact([row.startedOn, row.finishedOn]).map(formatPartialDate).join(' – ');
      case 'readingSession':
        return `${formatDate(row.startedAt)}, ${formatTimeSpent(row.seconds)}`;
      case 'bookmark':
        return row.label ?? t('page', { page: row.page });
      case 'bookPhoto':
        return formatDate(row.createdAt);
      case 'loan':
        return shelf('lentTo', { name: row.borrowerName });
    }
  }
  const kindOf = ({ entity, row }: RowOfKind): string =>
    entity === 'bookcase' ? shelf(`kind.${NOUNS[row.kind]}`) : t(`kind.${entity}`);
  const titleOf = (item: RowOfKind): string => nameOf(item) || kindOf(item);

  function placeOf(item: TrashItem): string {
    if (item.entity === 'wishItem') return t('wishList');
    const path = formerPlaceOf(library, item).map(titleOf).join(' › ');
    return item.entity === 'book' && !path && isShelvable(item.row) ? shelf('unplaced') : path;
  }
  return { titleOf, placeOf, kindOf };
}
