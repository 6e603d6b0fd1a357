import { previewHighlights, type HighlightFile } from '@rafta/formats/importing';
import { useCallback, type ReactElement } from 'react';
import { useTask } from '@/lib/scheduler';
import { wholeLibrary } from '../wholeLibrary';
import { EncodingQuestion } from './FileQuestions';
import { FileRefused } from './FileRefused';
import { HighlightPreview } from './highlights/HighlightPreview';
import { ReadingFile } from './ReadingFile';
import type { ChosenFile, ReadFile } from './useChosenFile';

interface Props {
  file: ReadFile;
  highlights: HighlightFile;
  chosen: ChosenFile;
}

export function HighlightImport({ file, highlights, chosen }: Props): ReactElement {
  const buildPreview = useCallback(
    async () => previewHighlights(await wholeLibrary(), highlights),
    [highlights],
  );
  const { value: books, error, pending } = useTask(buildPreview);
  if (error) return <FileRefused error={error} chosen={chosen} />;
  if (!books) return <ReadingFile onCancel={chosen.close} />;
  return (
    <HighlightPreview
      fileName={file.name}
      file={highlights}
      proposed={books}
      ready={!pending && !(highlights.garbled && !file.encoding)}
      onBack={chosen.close}
    >
      <EncodingQuestion
        file={file}
        sample={highlights.garbled?.value}
        onAnswer={(encoding) => chosen.readAs(file, encoding)}
      />
    </HighlightPreview>
  );
}
