import type { Library } from '@rafta/logic/sync';
import { hashOf } from '@rafta/logic/text';
import { TEXT_LIMITS, type LoggedHighlight } from '@rafta/types';
import { stepThrough, type Steps } from '../../files';
import type { Highlight } from './readers/HighlightFile';
import {
  isRepeat,
  isVersionAt,
  lastVersions,
  logEntryOf,
  PlaceIndex,
  replaces,
  textKey,
  type Passage,
} from './versions';

type WritingEntity = 'quote' | 'note';

/** A quote or note of the library. */
interface HeldText {
  entity: WritingEntity;
  id: string;
  key: string;
}

export interface HighlightChange {
  passage: Passage;
  /** The earlier versions whose place it takes. With none, it is new. */
  outdated: HeldText[];
}

/** What a file's highlights would do to one book. */
export interface HighlightPlan {
  changes: HighlightChange[];
  /** How many the book has, or had until the reader edited or deleted them. */
  known: number;
}

/** A passage too long for a quote is kept whole, as a note. */
export const entityFor = ({ isNote, text }: Highlight): WritingEntity =>
  isNote || text.length > TEXT_LIMITS.quote ? 'note' : 'quote';

const signatureOf = ({ hash, length }: Pick<LoggedHighlight, 'hash' | 'length'>): string =>
  `${hash}/${length}`;

const MAX_OFFSETS_TRIED = 50;

/** Where a logged text stands in a longer one, or -1. */
function offsetIn(key: string, { opening, length, hash }: LoggedHighlight): number {
  let offset = key.indexOf(opening);
  for (
    let tried = 0;
    tried < MAX_OFFSETS_TRIED && offset >= 0 && offset + length <= key.length;
    tried++
  ) {
    if (hashOf(key.slice(offset, offset + length)) === hash) return offset;
    offset = key.indexOf(opening, offset + 1);
  }
  return -1;
}

/** A book's quotes and notes, and the log of what was ever imported into it. */
class HeldHighlights {
  private readonly texts = new Map<string, HeldText>();
  private readonly logged = new Map<string, LoggedHighlight[]>();
  private readonly places = new PlaceIndex<LoggedHighlight>();
  private readonly taken = new Set<HeldText>();

  *load(library: Library, bookId: string): Steps<void> {
    for (const entity of ['note', 'quote'] as const) {
      yield* stepThrough(library.children(entity, bookId), ({ id, text }) => {
        const key = textKey(text);
        this.texts.set(signatureOf({ hash: hashOf(key), length: key.length }), { entity, id, key });
      });
    }
    const entries = library.children('highlightLog', bookId).flatMap((log) => log.entries);
    yield* stepThrough(entries, (entry) => {
      const signature = signatureOf(entry);
      if (!this.logged.get(signature)?.push(entry)) this.logged.set(signature, [entry]);
      this.places.add(entry, entry);
    });
  }

  /** Undefined if the passage is nothing new. */
  changeFor(passage: Passage): HighlightChange | undefined {
    if (this.texts.size + this.logged.size === 0) return { passage, outdated: [] };
    const entry = logEntryOf(passage);
    const signature = signatureOf(entry);
    const isLogged = this.repeatsOf(entry).length > 0;
    const isHeld = this.texts.get(signature)?.entity === entityFor(passage.highlight);
    if (isLogged || (isHeld && !this.logged.has(signature))) return undefined;

    const versions = [
      ...passage.replaced.flatMap((version) => this.repeatsOf(logEntryOf(version))),
      ...[...this.places.near(entry)].filter((other) => this.isVersion(passage.key, entry, other)),
    ];
    if (versions.length === 0) return { passage, outdated: [] };
    const untouched = versions.filter((other) => this.texts.has(signatureOf(other)));
    // The reader's own edit or deletion stands, however the highlight has changed on the device.
    if (untouched.length === 0 || !untouched.every((other) => replaces(entry, other)))
      return undefined;
    const outdated = untouched.flatMap((other) => this.texts.get(signatureOf(other)) ?? []);
    // Two passages may have grown from one, and only the first can take its place.
    const free = [...new Set(outdated)].filter((held) => !this.taken.has(held));
    for (const held of free) this.taken.add(held);
    return { passage, outdated: free };
  }

  private repeatsOf(entry: LoggedHighlight): LoggedHighlight[] {
    return this.logged.get(signatureOf(entry))?.filter((other) => isRepeat(entry, other)) ?? [];
  }

  private isVersion(key: string, entry: LoggedHighlight, other: LoggedHighlight): boolean {
    if (other.length < entry.length) {
      return isVersionAt(other, entry, key, offsetIn(key, other), other.length);
    }
    const longer = this.texts.get(signatureOf(other))?.key ?? '';
    return isVersionAt(entry, other, longer, longer.indexOf(key), entry.length);
  }
}

/** Without `bookId`, the plan is for a new book. */
export function* planHighlights(
  library: Library,
  highlights: readonly Highlight[],
  bookId?: string,
): Steps<HighlightPlan> {
  const held = new HeldHighlights();
  if (bookId) yield* held.load(library, bookId);
  const passages = yield* lastVersions(highlights);
  const changes: HighlightChange[] = [];
  yield* stepThrough(passages, (passage) => {
    const change = held.changeFor(passage);
    if (change) changes.push(change);
  });
  return { changes, known: passages.length - changes.length };
}
