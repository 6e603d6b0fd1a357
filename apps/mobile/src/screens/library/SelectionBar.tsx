import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { lazyComponent } from '@/lib/lazyComponent';

function MissingBar(): ReactElement {
  const { t } = useTranslation('shell');
  return <Notice tone="warning" message={`${t('loadFailed')}. ${t('reopen')}`} />;
}

/** Its forms are most of the code that a list of books would otherwise wait for. */
export const SelectionBar = lazyComponent(
  () => import('./LoadedSelectionBar'),
  'LoadedSelectionBar',
  { Failed: MissingBar },
);
