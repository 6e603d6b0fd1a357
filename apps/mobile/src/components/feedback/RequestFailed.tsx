import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';
import { EmptyState } from './EmptyState';
import { errorCode } from '@/i18n/errors';

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

export function RequestFailed({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const { errorMessage } = useFormat();
  const offline = errorCode(error) === 'offline';
  return (
    <EmptyState
      icon={offline ? WifiOff : TriangleAlert}
      tone={offline ? 'neutral' : 'danger'}
      title={offline ? t('offline.title') : t('loadFailed')}
      message={offline ? t('offline.text') : errorMessage(error)}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
