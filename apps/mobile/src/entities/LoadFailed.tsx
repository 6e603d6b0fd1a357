import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/entities/MissingRecord';

/** Takes the place of a screen whose code did not load. */
export function LoadFailed(): ReactElement {
  const { t } = useTranslation('shell');
  return <MissingRecord icon={TriangleAlert} title={t('loadFailed')} message={t('reopen')} />;
}
