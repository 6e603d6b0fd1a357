import { bookTable, writingsMarkdown } from '@rafta/formats/exporting';
import { encodeText, type Steps } from '@rafta/formats/files';
import type { Library } from '@rafta/logic/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shareFile } from '@/device/files';
import { useHasHousemates, useOwnerName } from '@/entities/owner/useOwnerName';
import { useLanguage } from '@/i18n';
import { useAbortable } from '@/lib/abort';
import { runTask } from '@/lib/scheduler';
import { showError } from '@/state/showError';
import { showToast } from '@/state/toasts';
import { currentToday } from '@/state/today';
import { wholeLibrary } from '../wholeLibrary';
import { useFeelingName } from '@/entities/review/useFeelingName';
import { buildArchive } from './buildArchive';
import { useInventoryPdf } from './useInventoryPdf';

export const EXPORT_FILES = {
  table: { extension: 'csv', type: 'text/csv' },
  writings: { extension: 'md', type: 'text/markdown' },
  inventory: { extension: 'pdf', type: 'application/pdf' },
  archive: { extension: 'zip', type: 'application/zip' },
};
type ExportKind = keyof typeof EXPORT_FILES;

interface Exporter {
  running: { kind: ExportKind; progress?: number; covers?: { done: number; total: number } } | null;
  /** Of the latest archive. */
  missingCovers: number;
  start: (kind: ExportKind) => Promise<void>;
  cancel: () => void;
}

export function useExport(): Exporter {
  const { t } = useTranslation('exporting');
  const language = useLanguage();
  const feeling = useFeelingName();
  const writeInventory = useInventoryPdf();
  const isShared = useHasHousemates();
  const ownerName = useOwnerName();
  const task = useAbortable();
  const [running, setRunning] = useState<Exporter['running']>(null);
  const [missingCovers, setMissingCovers] = useState(0);

  const markdownOf = (library: Library): Steps<string> =>
    writingsMarkdown(library, {
      title: t('writings'),
      review: t('markdown.review'),
      quotes: t('markdown.quotes'),
      notes: t('markdown.notes'),
      page: (page) => t('markdown.page', { page }),
      feeling,
    });

  async function bytesOf(kind: ExportKind, signal: AbortSignal): Promise<Uint8Array> {
    const library = await wholeLibrary();
    if (kind === 'inventory') {
      return writeInventory(library, signal, (progress) => setRunning({ kind, progress }));
    }
    if (kind !== 'archive') {
      const text =
        kind === 'table'
          ? bookTable(library, language, isShared ? ownerName : undefined)
          : markdownOf(library);
      return encodeText(await runTask(text, signal));
    }
    const archive = await buildArchive(library, signal, (done, total) =>
      setRunning({ kind, progress: done / total, covers: { done, total } }),
    );
    if (!signal.aborted) setMissingCovers(archive.missingCovers);
    return archive.bytes;
  }

  async function start(kind: ExportKind): Promise<void> {
    const signal = task.start();
    const { extension, type } = EXPORT_FILES[kind];
    const name = `rafta-${t(`names.${kind}`)}-${currentToday().date}.${extension}`;
    setRunning({ kind });
    try {
      const bytes = await bytesOf(kind, signal);
      if (signal.aborted) return;
      showToast(t('ready'), { tone: 'success' });
      await shareFile({ name, type, bytes });
    } catch {
      if (signal.aborted) return;
      showError({ code: 'export_failed' });
    }
    setRunning(null);
  }

  function cancel(): void {
    task.cancel();
    setRunning(null);
  }

  return { running, missingCovers, start, cancel };
}
