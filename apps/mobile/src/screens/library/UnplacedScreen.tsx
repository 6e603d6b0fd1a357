import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShelfBookList } from '@/features/library/ShelfBookList';
import { LendBooksSheet } from '@/features/people/loans/LendSheet';

export function UnplacedScreen(): ReactElement {
  const { t } = useTranslation('shelf');
  return <ShelfBookList shelfId={null} title={t('unplaced')} LendSheet={LendBooksSheet} />;
}
