export type PhotoSource = 'camera' | 'gallery';

/** An upright picture in a temporary file. `readBytes` reads it, and `saveAccountFile` keeps it. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export type PhotoOutcome = Photo | 'cancelled' | 'denied' | 'noCamera' | 'unreadable';

/** Enough for the print on a page or a spine. */
export const MAX_PHOTO_SIDE = 2048;
export const PHOTO_QUALITY = 0.8;

export interface ReadingOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}
