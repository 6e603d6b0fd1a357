import type { ReplyOf } from '@rafta/types';
import { uploadCover } from '@rafta/types/endpoints/media';
import { getStorage } from '@rafta/types/endpoints/storage';
import { call } from '@/api/client';
import { errorCode } from '@/i18n/errors';
import { showError } from '@/state/showError';

const UPLOAD_TIMEOUT_MS = 120_000;

export type PictureSender = (body: Uint8Array) => Promise<ReplyOf<typeof uploadCover>>;

/** Once the account is full it says so once, and uploads nothing more until there is more room. */
export function pictureSender(signal: AbortSignal): PictureSender {
  let full: { error: unknown; freeBytes: number } | undefined;

  async function freeBytes(): Promise<number> {
    const { pictures } = await call(getStorage, {}, { signal });
    return pictures.maxBytes - pictures.bytes;
  }

  return async (body) => {
    if (full && (await freeBytes()) <= full.freeBytes) throw full.error;
    try {
      const cover = await call(uploadCover, { body }, { signal, timeoutMs: UPLOAD_TIMEOUT_MS });
      full = undefined;
      return cover;
    } catch (error) {
      if (errorCode(error) !== 'pictures_full') throw error;
      if (!full) showError(error);
      full = { error, freeBytes: await freeBytes() };
      throw error;
    }
  };
}
