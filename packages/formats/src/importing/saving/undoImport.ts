import { ENTITIES, kindOf, type Edit, type Entity } from '@rafta/types';
import { stepThrough, type Steps } from '../../files';
import { siblingsOf } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import type { ImportRun } from './importRun';

export interface Undoing {
  /** Books first, then the furniture that they leave empty. */
  edits: Edit[];
  books: number;
  /** Books that stay, because the reader has since written in, read or lent them. */
  keptBooks: number;
}

const INNERMOST_FIRST = ['book', 'shelf', 'bookcase', 'room'] as const;

function isAsImported(library: Library, run: ImportRun, entity: Entity, id: string): boolean {
  if (entity === 'review') return library.row(entity, id)?.updatedAt === run.startedAt;
  if (!id.startsWith(run.idPrefix)) return false;
  const createdAt = entity === 'note' ? library.row(entity, id)?.createdAt : undefined;
  return !createdAt || library.textStamp(entity, id).slice(0, createdAt.length) <= createdAt;
}

/** An empty shelf stays while one below it does, since it gives that one its number. */
function shelvesBelow(library: Library, shelfId: string): string[] {
  const ids = siblingsOf(library, 'shelf', shelfId).map(({ id }) => id);
  return ids.slice(ids.indexOf(shelfId) + 1);
}

/** Deletes what an import made, except records that the reader has since added to. */
export function* undoImport(library: Library, run: ImportRun): Steps<Undoing> {
  const undoing: Undoing = { edits: [], books: 0, keptBooks: 0 };
  const going = new Set<string>();
  for (const entity of INNERMOST_FIRST) {
    const contents = ENTITIES.filter((inner) =>
      kindOf(inner).references.some((to) => to.entity === entity),
    );
    const goesToo = (inner: Entity, id: string): boolean =>
      entity === 'book' ? isAsImported(library, run, inner, id) : going.has(id);

    const made = library
      .rows(entity)
      .map(({ id }) => id)
      .filter((id) => id.startsWith(run.idPrefix));

    // Newest first, so that lower shelves are decided before those above them.
    yield* stepThrough(made.sort().reverse(), (id) => {
      if (entity === 'shelf' && !shelvesBelow(library, id).every((below) => going.has(below)))
        return;
      const goes = contents.every((inner) =>
        library.children(inner, id).every((row) => goesToo(inner, row.id)),
      );
      if (entity === 'book') undoing[goes ? 'books' : 'keptBooks'] += 1;
      if (!goes) return;
      going.add(id);
      undoing.edits.push({ entity, entityId: id, delete: true } as Edit);
    });
  }
  return undoing;
}
