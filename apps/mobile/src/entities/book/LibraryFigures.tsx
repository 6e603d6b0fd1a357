import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '@/components/display/Figures';
import { useFormat } from '@/i18n/useFormat';
import { useLibrary } from '@/state/records';

/** What is the reader's own, and so leaves with an export or with the account. */
export function LibraryFigures(): ReactElement {
  const { t } = useTranslation('book');
  const { formatNumber } = useFormat();
  const library = useLibrary();
  const counts = [
    ['book', library.ownBookCount()],
    ['quote', library.count('quote')],
    ['note', library.count('note')],
  ] as const;
  return (
    <Figures
      items={counts.map(([entity, count]) => ({
        label: t(`figures.${entity}`, { count }),
        value: formatNumber(count),
      }))}
    />
  );
}
