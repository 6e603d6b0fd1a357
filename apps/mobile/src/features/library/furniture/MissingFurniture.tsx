import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/feedback/Missing';

export function MissingFurniture(): ReactElement {
  const { t } = useTranslation('library');
  return <Missing icon={SearchX} title={t('empty.goneTitle')} message={t('empty.gone')} />;
}
