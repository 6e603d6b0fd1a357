import type { Preview } from '@rafta/formats/importing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '@/components/display/Figures';
import { useFormat } from '@/i18n/useFormat';

export function PreviewFigures({ preview }: { preview: Preview }): ReactElement {
  const { t } = useTranslation('importing');
  const { formatNumber } = useFormat();
  const { all, fresh, here } = preview.groups;
  const skipped = all.length - fresh.length - here.length;
  return (
    <Figures
      items={[
        { label: t('preview.fresh'), value: formatNumber(fresh.length) },
        { label: t('preview.here'), value: formatNumber(here.length) },
        { label: t('preview.skipped'), value: formatNumber(skipped) },
      ]}
    />
  );
}
