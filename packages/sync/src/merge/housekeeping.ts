// Housekeeping extends the stamp of the edit that it follows: `at/id/round/ownAt/ownId`. So it
// sorts after that edit and before every later one, whatever the clocks and the order of arrival.
import { editIdOf, parseStamp, stampOf, START_OF_TIME } from '../records/stamps';
import type { Change } from '../records/types';

const ROUND_DIGITS = 6;
const PRIORITY_ROUNDS = 100;

const roundOf = (stamp: string): number => Number(stamp.split('/')[2] ?? 0);

function withRound(stamp: string, round: number): string {
  const { at, id } = parseStamp(stamp);
  return `${at || START_OF_TIME}/${id}/${String(round).padStart(ROUND_DIGITS, '0')}`;
}

/** As a change's `seen`, this puts it after other housekeeping that started from the same stamp. */
export const withPriority = (stamp: string): string =>
  withRound(stamp, roundOf(stamp) + PRIORITY_ROUNDS);

/** The stamp that housekeeping gives a field, or null if it has not seen the field's last edit. */
export function housekeepingStamp(
  change: Change<string>,
  field: string,
  stored: string,
): string | null {
  const seen = change.seen?.[field];
  if (seen === undefined || editIdOf(seen) !== editIdOf(stored)) return null;
  return `${withRound(stored, roundOf(seen) + 1)}/${stampOf(change)}`;
}

/** The housekeeping that left this stamp, if any did. */
export function housekeepingIn(stamp: string): { id: string; at: string; seen: string } | null {
  const [at, id] = stamp.split('/').slice(3);
  return at && id ? { id, at, seen: withRound(stamp, roundOf(stamp) - 1) } : null;
}
