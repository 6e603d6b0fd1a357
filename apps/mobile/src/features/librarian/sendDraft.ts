import { LIBRARIAN_LIMITS } from '@rafta/types';
import { askLibrarian, type LibrarianAnswer } from '@rafta/types/endpoints/librarian';
import { uploadShelfPhoto } from '@rafta/types/endpoints/media';
import { call } from '@/api/client';
import { readBytes } from '@/device/files';
import { currentLanguage } from '@/i18n';
import type { Draft } from './draft';

/** Longer than the server ever waits, so that no answer is paid for and then missed. */
const TIMEOUT_MS = (LIBRARIAN_LIMITS.seconds + 15) * 1000;

export async function sendDraft(draft: Draft, signal: AbortSignal): Promise<LibrarianAnswer> {
  const options = { signal, timeoutMs: TIMEOUT_MS };
  const photo =
    draft.kind === 'shelf_photo'
      ? await call(uploadShelfPhoto, { body: await readBytes(draft.photo.uri) }, options)
      : undefined;
  // Parsing leaves out what only the device needs, such as the notes' ids.
  const body = askLibrarian.body.parse({
    ...draft,
    photoId: photo?.id,
    consent: true,
    language: currentLanguage(),
  });
  return call(askLibrarian, { body }, options);
}
