import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '@/components/display/Figures';
import { formatNumber } from '@/i18n/format';
import { useLibrary } from '@/state/records';

const COUNTED = ['book', 'quote', 'note'] as const;

export function LibraryFigures(): ReactElement {
  const { t } = useTranslation('book');
  const library = useLibrary(...COUNTED);
  return (
    <Figures
      items={COUNTED.map((entity) => ({
        label: t(`figures.${entity}`),
        value: formatNumber(library.count(entity)),
      }))}
    />
  );
}
