import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShelfBookList } from '@/features/library/ShelfBookList';

export function UnplacedScreen(): ReactElement {
  const { t } = useTranslation('shelf');
  return <ShelfBookList shelfId={null} title={t('unplaced')} />;
}
