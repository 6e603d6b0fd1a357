import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/feedback/Missing';

export function MissingBook(): ReactElement {
  const { t } = useTranslation('bookDetail');
  return <Missing icon={BookX} title={t('missing.title')} message={t('missing.message')} />;
}
