import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useFormat } from '@/i18n/useFormat';
import { useSyncStatus } from '@/state/syncStatus';
import { useLayout, useTheme } from '@/theme';

const code = 'app_too_old';

export function UpdateNotice(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { errorMessage } = useFormat();
  const { space } = useTheme();
  const { gutter } = useLayout();
  const isTooOld = useSyncStatus(
    ({ phase, failure }) => phase === 'failed' && failure?.code === code,
  );
  const hasPulled = useSyncStatus((status) => status.hasPulled);
  if (!isTooOld) return null;
  return (
    <Notice
      tone="warning"
      message={[errorMessage({ code }), hasPulled && t('worksOffline')].filter(Boolean).join(' ')}
      style={{ marginHorizontal: gutter, marginBottom: space.md }}
    />
  );
}
