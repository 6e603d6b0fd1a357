import type { ImprintLine } from '@rafta/logic/imprint';
import type { PhotoFault } from '@rafta/logic/pictures';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoProgress } from '@/components/display/PhotoProgress';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { readPage } from '@/device/pageReading';
import { photoFault } from '@/device/photoFault';
import { discardPhoto } from '@/device/photos';
import type { Photo } from '@/device/photoTypes';
import { useAbortable } from '@/lib/abort';

/** `unhelpful` is a legible page without what was sought. */
type Trouble = PhotoFault | 'textless' | 'failed' | 'unhelpful';

interface Options {
  sought: 'isbn' | 'details';
  /** Takes a page's lines, and tells whether they held what was sought. */
  onLines: (lines: ImprintLine[]) => boolean | Promise<boolean>;
}

interface PageReader {
  /** Reads the photo and then deletes it. */
  read: (photo: Photo) => Promise<void>;
  /** Stops reading, and takes back any advice. */
  cancel: () => void;
  progress: ReactElement | undefined;
  /** Why the last photo gave too little, and what to do about it. */
  advice: string | undefined;
}

export function usePageReader({ sought, onLines }: Options): PageReader {
  const { t } = useTranslation('imprint');
  const job = useAbortable();
  const [state, setState] = useState<{ photo?: Photo; done?: number; trouble?: Trouble }>({});
  const { trouble } = state;
  const advice = trouble && t(trouble === 'unhelpful' ? `lacks.${sought}` : `advice.${trouble}`);
  useAnnouncement(advice);

  async function troubleWith(photo: Photo, lines: ImprintLine[]): Promise<Trouble | undefined> {
    if (await onLines(lines)) return undefined;
    const fault = await photoFault(photo).catch(() => null);
    return fault ?? (lines.length > 0 ? 'unhelpful' : 'textless');
  }

  async function read(photo: Photo): Promise<void> {
    const signal = job.start();
    const show = (next: typeof state): unknown => signal.aborted || setState(next);
    show({ photo });
    const lines = await readPage(photo, {
      signal,
      seeksIsbn: sought === 'isbn',
      onProgress: (done) => show({ photo, done }),
    }).catch(() => null);
    if (!signal.aborted) show({ trouble: lines ? await troubleWith(photo, lines) : 'failed' });
    discardPhoto(photo);
  }

  function cancel(): void {
    job.cancel();
    setState({});
  }

  const progress = state.photo && (
    <PhotoProgress
      photo={state.photo}
      label={t(`reading.${sought}`)}
      value={state.done ?? 0}
      onCancel={cancel}
    />
  );
  return { read, cancel, progress, advice };
}
