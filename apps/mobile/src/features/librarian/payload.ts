import type { OwnPassage } from '@rafta/logic/librarian';
import { LIBRARIAN_LIMITS } from '@rafta/types';
import {
  askLibrarian,
  type LibrarianAnswer,
  type LibrarianRequest,
  type NamedBook,
} from '@rafta/types/endpoints/librarian';
import { uploadShelfPhoto } from '@rafta/types/endpoints/media';
import { call, type CallOptions } from '@/api/client';
import { readBytes } from '@/device/files';
import type { Photo } from '@/device/photoTypes';
import { currentLanguage } from '@/i18n';
import { errorCode } from '@/i18n/errors';

type Unconsented<Kind> = Omit<Extract<LibrarianRequest, { kind: Kind }>, 'consent' | 'language'>;

/** What a request will send once the reader agrees. The consent sheet is drawn from this alone. */
export type Payload =
  | {
      kind: 'recommend';
      books: (Unconsented<'recommend'>['books'][number] & { id: string })[];
      unread?: (NamedBook & { id: string })[];
    }
  | Unconsented<'summary'>
  | { kind: 'ask'; question: string; passages: OwnPassage[] }
  | { kind: 'shelf_photo'; photo: Photo };

export type PayloadOf<Kind extends Payload['kind']> = Extract<Payload, { kind: Kind }>;

export function itemCount(payload: Payload): number {
  if (payload.kind === 'recommend') return payload.books.length + (payload.unread?.length ?? 0);
  return payload.kind === 'ask' ? [payload.question, ...payload.passages].length : 1;
}

/** The payload without the items with those ids, or null if one of its lists would be empty. */
export function omitItems<Kept extends Payload>(
  payload: Kept,
  unticked: readonly string[],
): Kept | null {
  const isKept = ({ id }: { id: string }): boolean => !unticked.includes(id);
  if (payload.kind === 'recommend') {
    const books = payload.books.filter(isKept);
    const unread = payload.unread?.filter(isKept);
    return books.length > 0 && unread?.length !== 0 ? { ...payload, books, unread } : null;
  }
  if (payload.kind === 'ask') {
    const passages = payload.passages.filter(isKept);
    return passages.length > 0 ? { ...payload, passages } : null;
  }
  return payload;
}

/** Longer than the server ever waits, so that no answer is paid for and then missed. */
const TIMEOUT_MS = (LIBRARIAN_LIMITS.seconds + 15) * 1000;

function ask(payload: Payload, options: CallOptions, photoId?: string): Promise<LibrarianAnswer> {
  // Parsing leaves out what only the device needs, such as the items' ids.
  const body = askLibrarian.body.parse({
    ...payload,
    photoId,
    consent: true,
    language: currentLanguage(),
  });
  return call(askLibrarian, { body }, options);
}

/** A retry must name the same upload to get the answer that the server holds for it. */
const unansweredUploads = new WeakMap<Photo, string>();

export async function sendPayload(payload: Payload, signal: AbortSignal): Promise<LibrarianAnswer> {
  const options = { signal, timeoutMs: TIMEOUT_MS };
  if (payload.kind !== 'shelf_photo') return ask(payload, options);

  const { photo } = payload;
  const earlierId = unansweredUploads.get(photo);
  const photoId =
    earlierId ?? (await call(uploadShelfPhoto, { body: await readBytes(photo.uri) }, options)).id;
  unansweredUploads.set(photo, photoId);
  const answer = await ask(payload, options, photoId).catch((error: unknown) => {
    // The server deletes a photo at its first use, so with no answer held it must be sent again.
    if (!earlierId || errorCode(error) !== 'not_found') throw error;
  });
  unansweredUploads.delete(photo);
  return answer ?? sendPayload(payload, signal);
}
