import { checkFileSize, openFile, type OpenedFile } from '@rafta/formats/importing';
import { useState } from 'react';
import { pickFile } from '@/device/files';
import { useAbortable } from '@/lib/abort';
import { createYielder } from '@/lib/scheduler';

export const ENCODINGS = ['windows-1254', 'windows-1252', 'utf-8'] as const;
export type Encoding = (typeof ENCODINGS)[number];

export interface ReadFile {
  name: string;
  bytes: Promise<Uint8Array>;
  content: OpenedFile;
  /** Set once the reader has picked one. */
  encoding?: Encoding;
}

type FileStage =
  | { step: 'none' }
  | { step: 'reading'; progress?: number }
  | { step: 'failed'; error: unknown }
  | { step: 'read'; file: ReadFile };

export interface ChosenFile {
  stage: FileStage;
  choose: () => Promise<void>;
  readAs: (file: ReadFile, encoding: Encoding) => void;
  close: () => void;
}

export function useChosenFile(): ChosenFile {
  const [stage, setStage] = useState<FileStage>({ step: 'none' });
  const task = useAbortable();

  async function read(
    name: string,
    bytes: Promise<Uint8Array>,
    encoding?: Encoding,
  ): Promise<void> {
    const signal = task.start();
    const yieldToScreen = createYielder(signal);
    function onStep(progress?: number): Promise<void> {
      if (progress && !signal.aborted) setStage({ step: 'reading', progress });
      return yieldToScreen();
    }
    try {
      const content = await openFile(await bytes, encoding, onStep);
      if (!signal.aborted) setStage({ step: 'read', file: { name, bytes, content, encoding } });
    } catch (error) {
      if (!signal.aborted) setStage({ step: 'failed', error });
    }
  }

  async function choose(): Promise<void> {
    try {
      const picked = await pickFile();
      if (!picked) return;
      checkFileSize(picked);
      setStage({ step: 'reading' });
      await read(picked.name, picked.read());
    } catch (error) {
      setStage({ step: 'failed', error });
    }
  }

  function close(): void {
    task.cancel();
    setStage({ step: 'none' });
  }

  return {
    stage,
    choose,
    readAs: ({ name, bytes }, encoding) => void read(name, bytes, encoding),
    close,
  };
}
