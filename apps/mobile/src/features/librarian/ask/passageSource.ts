import type { Passage } from '@rafta/types/endpoints/librarian';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

/** "Note · Huzur · page 12". */
export const passageSource = (
  t: TFunction<'librarian'>,
  { kind, bookTitle, page }: Passage,
): string =>
  compact([t(`kinds.${kind}`), bookTitle, page !== null && t('page', { page })]).join(' · ');
