import type { Read } from '@rafta/logic/reading';
import type { TFunction } from 'i18next';
import { formatPartialDate } from '@/i18n/format';

/** A read's dates in a line, as far as they are known. */
export function describeRead(
  { startedOn, finishedOn, finished }: Read,
  t: TFunction<'reading'>,
): string {
  const start = startedOn && formatPartialDate(startedOn);
  const end = finishedOn && formatPartialDate(finishedOn);
  if (!finished) return start ? t('read.since', { date: start }) : t('read.underWay');
  if (!end) return t('read.undated');
  return start && start !== end ? `${start} – ${end}` : t('read.finishedOn', { date: end });
}
