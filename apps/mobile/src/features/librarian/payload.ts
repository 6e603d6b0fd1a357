import type { OwnPassage } from '@rafta/logic/librarian';
import { LIBRARIAN_LIMITS } from '@rafta/types';
import {
  askLibrarian,
  type LibrarianAnswer,
  type LibrarianRequest,
} from '@rafta/types/endpoints/librarian';
import { uploadShelfPhoto } from '@rafta/types/endpoints/media';
import { call } from '@/api/client';
import { readBytes } from '@/device/files';
import type { Photo } from '@/device/photoTypes';
import { currentLanguage } from '@/i18n';

type Unconsented<Kind> = Omit<Extract<LibrarianRequest, { kind: Kind }>, 'consent' | 'language'>;

/** What a request will send once the reader agrees. The consent sheet is drawn from this alone. */
export type Payload =
  | { kind: 'recommend'; books: (Unconsented<'recommend'>['books'][number] & { id: string })[] }
  | Unconsented<'summary'>
  | { kind: 'ask'; question: string; passages: OwnPassage[] }
  | { kind: 'shelf_photo'; photo: Photo };

export type PayloadOf<Kind extends Payload['kind']> = Extract<Payload, { kind: Kind }>;

export function itemCount(payload: Payload): number {
  if (payload.kind === 'recommend') return payload.books.length;
  return payload.kind === 'ask' ? [payload.question, ...payload.passages].length : 1;
}

/** The payload without the items with those ids, or null if none would be left. */
export function omitItems<Kept extends Payload>(
  payload: Kept,
  unticked: readonly string[],
): Kept | null {
  const isKept = ({ id }: { id: string }): boolean => !unticked.includes(id);
  if (payload.kind === 'recommend') {
    const books = payload.books.filter(isKept);
    return books.length > 0 ? { ...payload, books } : null;
  }
  if (payload.kind === 'ask') {
    const passages = payload.passages.filter(isKept);
    return passages.length > 0 ? { ...payload, passages } : null;
  }
  return payload;
}

/** Longer than the server ever waits, so that no answer is paid for and then missed. */
const TIMEOUT_MS = (LIBRARIAN_LIMITS.seconds + 15) * 1000;

export async function sendPayload(payload: Payload, signal: AbortSignal): Promise<LibrarianAnswer> {
  const options = { signal, timeoutMs: TIMEOUT_MS };
  const photo =
    payload.kind === 'shelf_photo'
      ? await call(uploadShelfPhoto, { body: await readBytes(payload.photo.uri) }, options)
      : undefined;
  // Parsing leaves out what only the device needs, such as the items' ids.
  const body = askLibrarian.body.parse({
    ...payload,
    photoId: photo?.id,
    consent: true,
    language: currentLanguage(),
  });
  return call(askLibrarian, { body }, options);
}
