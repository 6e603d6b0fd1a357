import { sortBy } from 'es-toolkit';
import { sessionsOf, type History, type Read } from './history';
import type { ReadingSession } from './sessionDays';

/** One word of the reader's on where they are: a session's last page, or a typed one. */
interface Position {
  page: number;
  /** When the reader was there, in epoch milliseconds. */
  at: number;
  /** When they said so. */
  enteredAt: number;
  session?: ReadingSession;
}

export const enteredAt = ({ loggedAt, endedAt }: ReadingSession): number =>
  Date.parse(loggedAt ?? endedAt);

/** A session entered for an earlier time still counts if it carries on from the known page. */
function supersedes({ at, page, session }: Position, known: Position): boolean {
  if (!session || at >= known.at || session.fromPage === known.page) return true;
  return (known.session ? session.fromPage : page) > known.page;
}

/** Where a read stands, by the latest word on it. A session that turned no page says nothing. */
export function positionOf(history: History, read: Read): Position {
  const typedAt = read.typedAt ? Date.parse(read.typedAt) : 0;
  const typed: Position = { page: read.typedPage, at: typedAt, enteredAt: typedAt };
  const timed = sessionsOf(history, read)
    .filter(({ fromPage, toPage }) => fromPage !== toPage)
    .map((session) => ({
      page: session.toPage,
      at: Date.parse(session.endedAt),
      enteredAt: enteredAt(session),
      session,
    }));
  return sortBy([typed, ...timed], ['enteredAt', 'page']).reduce((known, next) =>
    supersedes(next, known) ? next : known,
  );
}
