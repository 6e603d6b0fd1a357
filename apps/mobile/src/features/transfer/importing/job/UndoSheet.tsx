import type { ImportRun } from '@rafta/formats/importing';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Notice } from '@/components/feedback/Notice';
import { useTask } from '@/lib/scheduler';
import { planImportUndo, undoRun } from './importBooks';

interface Props {
  run: ImportRun;
  visible: boolean;
  onClose: () => void;
}

export function UndoSheet({ run, ...sheet }: Props): ReactElement | null {
  const { t } = useTranslation('importing');
  const { idPrefix, startedAt, fillingIsMarked } = run;
  const prepare = useCallback(
    () => planImportUndo({ idPrefix, startedAt, fillingIsMarked }),
    [idPrefix, startedAt, fillingIsMarked],
  );
  // Counted at each opening, since the reader may have changed a book in between.
  const { value: undoing } = useTask(sheet.visible ? prepare : null);
  if (!undoing) return null;
  return (
    <ConfirmSheet
      {...sheet}
      destructive
      title={undoing.books > 0 ? t('undo.title', { count: undoing.books }) : t('undo.question')}
      message={t('undo.message')}
      confirmLabel={t('undo.confirm')}
      onConfirm={() => {
        sheet.onClose();
        void undoRun(run);
      }}
    >
      {undoing.completedBooks > 0 && (
        <Notice message={t('undo.completed', { count: undoing.completedBooks })} />
      )}
      {undoing.keptBooks > 0 && <Notice message={t('undo.kept', { count: undoing.keptBooks })} />}
    </ConfirmSheet>
  );
}
