import { isMine } from '@rafta/logic/plans';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';

/** Before what only an owner may do, says how many of the books it will pass over. */
export function NotOwnNotice({ books }: { books: readonly Book[] }): ReactElement | null {
  const { t } = useTranslation('owners');
  const count = books.length - books.filter(isMine).length;
  return count > 0 ? <Notice message={t('notOwn', { count })} /> : null;
}
