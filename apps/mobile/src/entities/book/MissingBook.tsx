import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/entities/MissingRecord';

export function MissingBook(): ReactElement {
  const { t } = useTranslation('book');
  return <MissingRecord icon={BookX} title={t('missing.title')} message={t('missing.message')} />;
}
