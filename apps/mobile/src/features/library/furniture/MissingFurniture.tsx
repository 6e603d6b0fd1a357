import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/entities/MissingRecord';

export function MissingFurniture(): ReactElement {
  const { t } = useTranslation('library');
  return <MissingRecord icon={SearchX} title={t('empty.goneTitle')} message={t('empty.gone')} />;
}
