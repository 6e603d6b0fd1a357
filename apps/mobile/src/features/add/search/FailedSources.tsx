import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useFormat } from '@/i18n/useFormat';

export function FailedSources({
  names,
  onRetry,
}: {
  names: string[];
  onRetry: () => unknown;
}): ReactElement | null {
  const { t } = useTranslation(['add', 'common']);
  const { formatList } = useFormat();
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('partial', { names: formatList(names) })}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
