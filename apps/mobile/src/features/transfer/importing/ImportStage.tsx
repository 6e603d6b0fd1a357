import type { ReactElement } from 'react';
import { ArchivePreview } from './ArchivePreview';
import { FileRefused } from './FileRefused';
import { ImportStart } from './ImportStart';
import { ReadingFile } from './ReadingFile';
import { TableImport } from './TableImport';
import type { ChosenFile } from './useChosenFile';

/** The way from choosing a file to its preview. Nothing is saved along it. */
export function ImportStage(chosen: ChosenFile): ReactElement {
  const { stage, choose, close } = chosen;
  if (stage.step === 'none') return <ImportStart onChoose={choose} />;
  if (stage.step === 'reading') return <ReadingFile onCancel={close} />;
  if (stage.step === 'failed') return <FileRefused error={stage.error} chosen={chosen} />;
  const { file } = stage;
  if ('archive' in file.content) {
    return <ArchivePreview archive={file.content.archive} onBack={close} />;
  }
  return <TableImport file={file} sheets={file.content.sheets} chosen={chosen} />;
}
