import type { KindCount } from '@rafta/logic/trash';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';

/** Writes "2 quotes and 1 note". */
export function useCountsText(): (counts: readonly KindCount[]) => string {
  const { t } = useTranslation('counts');
  const { formatList } = useFormat();
  return (counts) => formatList(counts.map(({ entity, count }) => t(entity, { count })));
}
