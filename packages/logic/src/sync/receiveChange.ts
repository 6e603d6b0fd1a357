import type { Change } from '@rafta/types';
import { admitChange } from './admitChange';
import type { BookRoll } from './BookRoll';
import type { RecordStore } from './recordStore';
import type { Refusal } from './Refusal';

/** What the server knows of a reader while it takes their changes. Times are epoch milliseconds. */
export interface Reception {
  now: number;
  /** The latest stamp accepted so far. */
  latestStampAt: number;
  latestAddedAt: number;
  books: BookRoll;
  /** When Pro ended, or null while it is in force. */
  lapsedAt: number | null;
  /** Whether the device may still be delivering work from before the lapse. */
  inGrace: boolean;
}

const toInstant = (time: number): string => new Date(time).toISOString();

/** The server's side of a change: corrects its times, then admits it. Advances `reception`. */
export function receiveChange(
  store: RecordStore,
  sent: Change,
  reception: Reception,
): Refusal | null {
  // A replacement never exceeds the time sent, so a device's changes stay in their order.
  const time = Math.min(Date.parse(sent.at), Math.max(reception.now, reception.latestStampAt + 1));
  const change = { ...sent, at: toInstant(time) };

  let { latestAddedAt } = reception;
  if (change.entity === 'book' && change.set && !store.record('book', change.entityId)) {
    const claimed = Date.parse(String(change.set.addedAt ?? change.at));
    latestAddedAt = Math.max(Math.min(claimed, time), latestAddedAt + 1);
    change.set = { ...change.set, addedAt: toInstant(latestAddedAt) };
  }

  const { lapsedAt, inGrace, books } = reception;
  const madeWithPro = lapsedAt === null || (inGrace && time < lapsedAt);
  const refusal = admitChange(store, change, books, madeWithPro ? null : lapsedAt);
  if (refusal) return refusal;
  reception.latestStampAt = Math.max(reception.latestStampAt, time);
  reception.latestAddedAt = latestAddedAt;
  return null;
}
