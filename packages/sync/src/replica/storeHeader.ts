import type { KeyValueStorage, StagedWrite } from './storage';

const KEY = 'header';
const STORE_FORMAT = 1;

export interface StoreHeader {
  format: number;
  cursor: string;
  /** More pages follow the cursor, so some records are missing. */
  midPull?: boolean;
  /** The latest stamp that this device has made or seen, in epoch milliseconds. */
  latestStampAt: number;
}

class StoreTooNewError extends Error {
  readonly code = 'store_too_new';
}

export async function readHeader(
  storage: KeyValueStorage,
  firstCursor: string,
): Promise<StoreHeader> {
  const stored = (await storage.getMany([KEY]))[KEY];
  if (!stored) return { format: STORE_FORMAT, cursor: firstCursor, latestStampAt: 0 };
  const header = JSON.parse(stored) as StoreHeader;
  if (header.format > STORE_FORMAT) throw new StoreTooNewError(`Format ${header.format}`);
  return header;
}

export const stageHeader = (header: StoreHeader, changed: Partial<StoreHeader>): StagedWrite => ({
  entries: { [KEY]: JSON.stringify({ ...header, ...changed }) },
  confirm: () => Object.assign(header, changed),
});
