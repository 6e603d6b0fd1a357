import type { BookStatus } from '@rafta/types';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/display/Pill';

export function StatusPill({
  status,
  locked,
}: {
  status: BookStatus;
  locked?: boolean;
}): ReactElement {
  const { t } = useTranslation('book');
  if (locked) return <Pill label={t('locked')} icon={Lock} />;
  return <Pill label={t(`status.${status}`)} tone={status} />;
}
