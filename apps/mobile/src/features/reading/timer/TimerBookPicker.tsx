import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/components/sheets/Sheet';
import { useIsLocked } from '@/state/plan';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { saveStatus } from '@/entities/book/saveStatus';
import { useOpenTimer } from './timing';

/** Chooses a book and starts its timer. Choosing a finished one reads it again. */
export function TimerBookPicker(sheet: Pick<SheetProps, 'visible' | 'onClose'>): ReactElement {
  const { t } = useTranslation('timer');
  const openTimer = useOpenTimer();
  const isLocked = useIsLocked();

  async function start({ id, status }: Book): Promise<void> {
    sheet.onClose();
    if (status === 'finished' && !isLocked(id)) await saveStatus(id, 'reading');
    await openTimer(id);
  }

  return <BookPickerSheet {...sheet} title={t('pick')} onPick={(book) => void start(book)} />;
}
