import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '@/components/display/Figures';
import { useFormat } from '@/i18n/useFormat';
import { useLibrary } from '@/state/records';

const COUNTED = ['book', 'quote', 'note'] as const;

export function LibraryFigures(): ReactElement {
  const { t } = useTranslation('book');
  const { formatNumber } = useFormat();
  const library = useLibrary();
  return (
    <Figures
      items={COUNTED.map((entity) => ({
        label: t(`figures.${entity}`, { count: library.count(entity) }),
        value: formatNumber(library.count(entity)),
      }))}
    />
  );
}
