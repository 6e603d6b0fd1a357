import type { HighlightCounts } from '@rafta/formats/importing';
import type { TFunction } from 'i18next';

const SHOWN = ['quotes', 'notes', 'updated', 'known'] as const;

/** "12 quotes, 1 note, 3 imported before". */
export const countsText = (t: TFunction<'importing'>, counts: HighlightCounts): string =>
  SHOWN.filter((name) => counts[name] > 0)
    .map((name) => t(`highlights.counts.${name}`, { count: counts[name] }))
    .join(', ');
