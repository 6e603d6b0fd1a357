import type { BookStatus } from '@rafta/types';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/display/Pill';

export function StatusPill({
  status,
  locked,
  reference,
}: {
  status: BookStatus;
  locked?: boolean;
  /** A reference book is not waiting to be read. */
  reference?: boolean;
}): ReactElement {
  const { t } = useTranslation('book');
  if (locked) return <Pill label={t('locked')} icon={Lock} />;
  if (reference && status === 'want') return <Pill label={t('reference')} />;
  return <Pill label={t(`status.${status}`)} tone={status} />;
}
