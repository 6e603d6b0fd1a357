import type { PageUnit } from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/controls/Segmented';

interface Props {
  book: Book;
  value: PageUnit;
  onChange: (unit: PageUnit) => void;
}

const UNITS = ['page', 'percent'] as const;

/** A number pad has no percent sign. Without a page count there are no percentages. */
export function PageUnitSwitch({ book, ...choice }: Props): ReactElement | null {
  const { t } = useTranslation('book', { keyPrefix: 'progress.unit' });
  if (book.pageCount === null) return null;
  const options = UNITS.map((value) => ({ value, label: t(value) }));
  return <Segmented label={t('label')} options={options} {...choice} />;
}
