import { CHOICE_NAMES, isTopic } from '@rafta/logic/books';
import type { AppLanguage } from '@rafta/types';
import type { ReportKind } from '@rafta/types/endpoints/moderation';

/** The app's own topics are stored by key. Any other name is shown as it was written. */
export const nameInWords = (kind: ReportKind, name: string, language: AppLanguage): string =>
  kind === 'topic' && isTopic(name) ? CHOICE_NAMES[language].topics[name] : name;
