import { isMine } from '@rafta/logic/plans';
import type { Library } from '@rafta/logic/sync';
import { kindOf, type Entity, type Fields, type FieldValues } from '@rafta/types';
import { groupBy, negate, sortBy } from 'es-toolkit';
import { stepThrough, type Steps } from '../files';
import { findCopies, looseKey, pairReads, type ReadFacts } from '../merging';

export type Identified = FieldValues & { id: string };

/** The fields that make two records of one parent the same. */
const IDENTITY: Partial<Record<Entity, readonly string[]>> = {
  room: ['name'],
  bookcase: ['name', 'kind'],
  shelf: ['label'],
  roomObject: ['type'],
  quote: ['text'],
  note: ['text'],
  bookmark: ['page'],
  loan: ['borrowerName', 'lentAt'],
};

const isBackRow = ({ behindId }: Identified): boolean => Boolean(behindId);

function pairAlike(
  entity: Entity,
  held: Identified[],
  archived: Identified[],
): Iterable<[Identified, Identified]> {
  if (entity === 'read')
    return pairReads(held as (Identified & ReadFacts)[], archived as (Identified & ReadFacts)[]);
  if (entity === 'shelf' && [...held, ...archived].some(isBackRow)) {
    const fronts = [
      ...pairAlike(entity, held.filter(negate(isBackRow)), archived.filter(negate(isBackRow))),
    ];
    const backRows = fronts.flatMap(([front, twin]): [Identified, Identified][] => {
      const back = archived.find(({ behindId }) => behindId === front.id);
      const twinBack = held.find(({ behindId }) => behindId === twin.id);
      return back && twinBack ? [[back, twinBack]] : [];
    });
    return [...fronts, ...backRows];
  }
  const keyOf = (record: Identified): string =>
    JSON.stringify(
      IDENTITY[entity]?.map((name) =>
        name === 'text' ? record.text : looseKey(String(record[name])),
      ),
    );
  const waiting = groupBy(sortBy(held, ['order']).reverse(), keyOf);
  return sortBy(archived, ['order']).flatMap((record): [Identified, Identified][] => {
    const twin = waiting[keyOf(record)]?.pop();
    return twin ? [[record, twin]] : [];
  });
}

/**
 * A twin is a record that the library holds under another id, as after typing a book in again or
 * importing it. Gives each twin's id by the archived one, and never one of `takenIds`.
 */
export function* findTwins(
  library: Library,
  entity: Entity,
  missing: readonly Identified[],
  takenIds: ReadonlySet<string>,
  parentIdOf: (archived: Identified) => string | undefined,
): Steps<Map<string, string>> {
  const isFree = ({ id }: { id: string }): boolean => !takenIds.has(id);
  const archived = missing.map((record): Identified => ({ ...kindOf(entity).defaults, ...record }));
  const twins = new Map<string, string>();
  if (entity === 'book') {
    // Taking a housemate's book for the twin would cost the reader their own copy.
    const own = library.rows('book').filter((book) => isMine(book) && isFree(book));
    const copies = yield* findCopies(own, archived, (record) => {
      const details = record as Identified & Fields<'book'>;
      // A title alone makes no twin.
      const isKnowable =
        details.authors.length > 0 || details.isbn !== null || details.sourceKey !== null;
      return isKnowable ? { details, sourceKey: details.sourceKey } : null;
    });
    for (const [record, book] of copies) twins.set(record.id, book.id);
  } else if (entity === 'read' || IDENTITY[entity]) {
    const byParent = Object.entries(groupBy(archived, (record) => parentIdOf(record) ?? ''));
    yield* stepThrough(byParent, ([parentId, records]) => {
      const siblings =
        entity === 'room' ? library.rows(entity) : library.children(entity, parentId);
      const held = (siblings as readonly Identified[]).filter(isFree);
      if (held.length === 0) return;
      for (const [record, twin] of pairAlike(entity, held, records)) twins.set(record.id, twin.id);
    });
  }
  return twins;
}
