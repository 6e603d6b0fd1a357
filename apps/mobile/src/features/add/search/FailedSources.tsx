import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { formatList } from '@/i18n/format';

export function FailedSources({
  names,
  onRetry,
}: {
  names: string[];
  onRetry: () => unknown;
}): ReactElement | null {
  const { t } = useTranslation(['add', 'common']);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('partial', { names: formatList(names) })}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
