import { useCallback } from 'react';
import { wholeLibrary } from '../../wholeLibrary';
import { undoImport, type ImportRun } from '@rafta/formats/importing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Notice } from '@/components/feedback/Notice';
import { useTask } from '@/lib/scheduler';
import { undoRun } from './importBooks';

interface Props {
  run: ImportRun;
  visible: boolean;
  onClose: () => void;
}

export function UndoSheet({ run, ...sheet }: Props): ReactElement | null {
  const { t } = useTranslation('importing');
  const { idPrefix, startedAt } = run;
  const prepare = useCallback(
    async () => undoImport(await wholeLibrary(), { idPrefix, startedAt }),
    [idPrefix, startedAt],
  );
  const { value: undoing } = useTask(prepare);
  if (!undoing) return null;
  return (
    <ConfirmSheet
      {...sheet}
      destructive
      title={t('undo.title', { count: undoing.books })}
      message={t('undo.message')}
      confirmLabel={t('undo.confirm')}
      onConfirm={() => {
        sheet.onClose();
        void undoRun(run);
      }}
    >
      {undoing.keptBooks > 0 && <Notice message={t('undo.kept', { count: undoing.keptBooks })} />}
    </ConfirmSheet>
  );
}
