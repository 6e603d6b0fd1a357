import { acceptPlan, planSort, type SortRequest } from '@rafta/logic/sorting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { i18n } from '@/i18n';
import { runTask } from '@/lib/scheduler';
import { currentLibrary } from '@/state/records';
import { saveWithUndo } from '@/state/undo';
import { asSorted } from './arrivals';

/** Records the sorted order in one save, so that no shelf is ever left half renumbered. */
export async function acceptSort(request: SortRequest): Promise<boolean> {
  const plan = await runTask(planSort(currentLibrary(), request));
  return saveWithUndo(i18n.t('sorting:sorted'), () => asSorted(acceptPlan(plan)));
}

interface Props {
  visible: boolean;
  count: number;
  onClose: () => void;
  onConfirm: () => unknown;
}

export function AcceptSheet({ count, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('sorting');
  return (
    <ConfirmSheet
      {...sheet}
      title={t('acceptTitle', { count })}
      message={t('acceptMessage')}
      confirmLabel={t('accept')}
    />
  );
}
