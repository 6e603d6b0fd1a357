import type { Differences, MergeOptions } from '@rafta/logic/copies';
import { locateShelf } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFieldValueText } from '@/entities/book/useDetailText';
import { useFeelingName } from '@/entities/review/useFeelingName';
import { shelfPath } from '@/entities/shelf/placeNames';
import { useLibrary } from '@/state/records';
import { useToday } from '@/state/today';

/** Words the notes that keep what a merged book has no room for. */
export function useMergeOptions(): MergeOptions {
  const { t } = useTranslation(['merge', 'bookForm', 'book', 'common']);
  const { t: shelf } = useTranslation('shelf');
  const { zone } = useToday();
  const library = useLibrary();
  const valueText = useFieldValueText();
  const feelingName = useFeelingName();

  function lineOf(copy: Book, name: Differences[number]): string {
    if (name === 'currentPage') return t('book:progress.onPage', { page: copy.currentPage });
    return name === 'shelfId'
      ? `${t('place')}: ${shelfPath(shelf, locateShelf(library, copy.shelfId))}`
      : `${t(`bookForm:field.${name}`)}: ${valueText(copy, name)}`;
  }

  return {
    zone,
    describeCopy: (copy, differences) =>
      [t('copyNote'), ...differences.map((name) => lineOf(copy, name))].join('\n'),
    describeReview: ({ stars, feeling, text }) =>
      compact([
        t('reviewNote'),
        stars && t('common:stars', { value: stars }),
        feeling && feelingName(feeling),
        text,
      ]).join('\n'),
  };
}
