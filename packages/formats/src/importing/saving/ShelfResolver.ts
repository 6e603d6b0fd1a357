import type { Edit } from '@rafta/types';
import {
  ORDER_STEP,
  orderedBookcases,
  orderedBooks,
  orderedRooms,
  orderedShelves,
  SHELF_COUNT,
  type Furniture,
} from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { fold } from '@rafta/logic/text';
import type { NamedPlace } from '../rows/entry';

/** The pieces inside one parent, as they stand and as they are about to be made. */
interface Pieces {
  ids: string[];
  byName: Map<string, string>;
  lastOrder: number;
}

/** "2", "Raf 2", "2. raf" and "2nd shelf" all mean the second from the top. */
const NUMBERED_SHELF = /^(?:raf|shelf)?[ -]?(\d+)(?:[.,]0*|st|nd|rd|th)? ?(?:raf|shelf)?$/;

/** "SALON" and "Salon." are one room. */
const keyOf = (name: string): string => fold(name.normalize('NFKC')).replace(/\.$/, '');

/** Finds the shelves that a file names, and makes the rooms, bookcases and shelves that are missing. */
export class ShelfResolver {
  private readonly inside = new Map<string, Pieces>();
  private readonly lastOnShelf = new Map<string, number>();
  private readonly edits: Edit[] = [];

  constructor(
    private readonly library: Library,
    private readonly nextId: () => string,
    private readonly unnamed: Record<'room' | 'bookcase', string>,
  ) {}

  /** The next free spot at a place. `edits` must be saved before a book is put there. */
  spotAt(place: NamedPlace): { shelfId: string; shelfOrder: number; edits: Edit[] } {
    const roomId = this.named('room', '', place.room || this.unnamed.room);
    const bookcaseId = this.named('bookcase', roomId, place.bookcase || this.unnamed.bookcase);
    const shelfId = this.shelf(bookcaseId, place.shelf || '1');
    const last =
      this.lastOnShelf.get(shelfId) ?? orderedBooks(this.library, shelfId).at(-1)?.shelfOrder;
    const shelfOrder = (last ?? 0) + ORDER_STEP;
    this.lastOnShelf.set(shelfId, shelfOrder);
    return { shelfId, shelfOrder, edits: this.edits.splice(0) };
  }

  private shelf(bookcaseId: string, name: string): string {
    const { ids, byName } = this.pieces('shelf', bookcaseId);
    const position = Number(NUMBERED_SHELF.exec(keyOf(name))?.[1]);
    const isPosition = position >= 1 && position <= SHELF_COUNT.max && !byName.has(keyOf(name));
    if (!isPosition) return this.named('shelf', bookcaseId, name);
    while (ids.length < position - 1) this.make('shelf', bookcaseId, '');
    return ids[position - 1] ?? this.make('shelf', bookcaseId, '');
  }

  private named(entity: Furniture, parentId: string, name: string): string {
    return (
      this.pieces(entity, parentId).byName.get(keyOf(name)) ?? this.make(entity, parentId, name)
    );
  }

  private make(entity: Furniture, parentId: string, name: string): string {
    const pieces = this.pieces(entity, parentId);
    const entityId = this.nextId();
    const order = (pieces.lastOrder += ORDER_STEP);
    pieces.ids.push(entityId);
    pieces.byName.set(keyOf(name), entityId);
    const set = {
      room: { name, order },
      bookcase: { roomId: parentId, name, order },
      shelf: { bookcaseId: parentId, label: name, order },
    }[entity];
    this.edits.push({ entity, entityId, set } as Edit);
    return entityId;
  }

  private pieces(entity: Furniture, parentId: string): Pieces {
    let pieces = this.inside.get(parentId);
    if (!pieces) {
      const rows = this.standing(entity, parentId);
      pieces = {
        ids: rows.map(({ id }) => id),
        byName: new Map(rows.map(({ id, name }) => [keyOf(name), id])),
        lastOrder: rows.at(-1)?.order ?? 0,
      };
      this.inside.set(parentId, pieces);
    }
    return pieces;
  }

  private standing(
    entity: Furniture,
    parentId: string,
  ): { id: string; name: string; order: number }[] {
    if (entity === 'room') return orderedRooms(this.library);
    if (entity === 'bookcase') return orderedBookcases(this.library, parentId);
    return orderedShelves(this.library, parentId).map((shelf) => ({ ...shelf, name: shelf.label }));
  }
}
