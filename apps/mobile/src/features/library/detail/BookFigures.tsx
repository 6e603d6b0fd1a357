import { percentRead } from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '@/components/display/Figures';
import { useFormat } from '@/i18n/useFormat';

const UNKNOWN = '—';

export function BookFigures({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation('detail');
  const { formatNumber, formatPercent } = useFormat();
  const percent = percentRead(book);
  return (
    <Figures
      items={[
        {
          label: t('figures.progress'),
          value: percent === null ? UNKNOWN : formatPercent(percent / 100),
        },
        {
          label: t('figures.pages'),
          value: book.pageCount ? formatNumber(book.pageCount) : UNKNOWN,
        },
        { label: t('figures.year'), value: book.year ?? UNKNOWN },
        { label: t('figures.language'), value: book.language?.toUpperCase() ?? UNKNOWN },
      ]}
    />
  );
}
