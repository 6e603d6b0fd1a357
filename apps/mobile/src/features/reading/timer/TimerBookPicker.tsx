import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/components/sheets/Sheet';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { useOpenTimer } from './timing';

/** Chooses a book and starts its timer. */
export function TimerBookPicker(sheet: Pick<SheetProps, 'visible' | 'onClose'>): ReactElement {
  const { t } = useTranslation('timer');
  const openTimer = useOpenTimer();

  async function start({ id }: Book): Promise<void> {
    sheet.onClose();
    await openTimer(id);
  }

  return <BookPickerSheet {...sheet} title={t('pick')} onPick={(book) => void start(book)} />;
}
