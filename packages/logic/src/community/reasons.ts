import type { AppLanguage } from '@rafta/types';
import type { ReportReason } from '@rafta/types/endpoints/moderation';

/** A moderator reads the very words that the reporter chose. */
export const REASON_NAMES: Record<AppLanguage, Record<ReportReason, string>> = {
  en: {
    offensive: 'Offensive',
    harassment: 'Harassment',
    impersonation: 'Impersonation',
    spam: 'Spam',
    spoiler: 'Spoiler',
    wrong: 'Wrong or made up',
    other: 'Something else',
  },
  tr: {
    offensive: 'Saldırgan içerik',
    harassment: 'Taciz',
    impersonation: 'Başkasını taklit',
    spam: 'Reklam',
    spoiler: 'Sürprizbozan',
    wrong: 'Yanlış ya da uydurma',
    other: 'Başka bir şey',
  },
};
