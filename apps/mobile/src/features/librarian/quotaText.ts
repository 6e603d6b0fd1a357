import type { Quota } from '@rafta/types/endpoints/librarian';
import type { TFunction } from 'i18next';
import { formatDateTime } from '@/i18n/format';

export const usesLeft = (t: TFunction<'librarian'>, { period, remaining }: Quota): string =>
  t(`quota.${period}`, { count: remaining });

export const nextReset = (t: TFunction<'librarian'>, { resetsAt }: Quota): string =>
  t('quota.resets', { date: formatDateTime(resetsAt).replace(/ 00:00$/, '') });
