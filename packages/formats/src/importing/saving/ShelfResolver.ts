import type { Book, BookcaseKind, Edit } from '@rafta/types';
import {
  insertionAt,
  locateShelf,
  ORDER_STEP,
  orderedBookcases,
  orderedBooks,
  orderedRooms,
  SHELF_COUNT,
  tiersOf,
  type Furniture,
} from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { placeKey, shelfLevelOf, shelfNumberOf, type NamedPlace } from '../cells/places';

interface Piece {
  id: string;
  name: string;
  order: number;
  /** Of a bookcase. */
  kind?: BookcaseKind;
  /** Of a shelf. */
  backRowId?: string;
}

/** The pieces inside one parent, as they stand and as they are about to be made. */
interface Pieces {
  inOrder: Piece[];
  byName: Map<string, Piece>;
}

const shelvesOf = (library: Library, bookcaseId: string): Piece[] =>
  tiersOf(library, bookcaseId).map(({ front: { id, label, order }, back }) => ({
    id,
    name: label,
    order,
    backRowId: back?.id,
  }));

/** "Top shelf" and "Bottom shelf" also mean the first and the last, if those have no label. */
function shelfAtLevel(shelves: readonly Piece[], level: number): Piece | undefined {
  const shelf = level < 0 ? shelves[0] : shelves.slice(1).at(-1);
  return level !== 0 && shelf?.name === '' ? shelf : undefined;
}

/** Whether a book's place agrees with every part that a file names. */
export function standsAt(library: Library, { shelfId }: Book, place: NamedPlace): boolean {
  const location = locateShelf(library, shelfId);
  if (!location || (place.kind === 'backRow' && location.kind === 'shelf')) return false;
  const { room, bookcase, front } = location;
  const agrees = (named: string, name: string): boolean =>
    !named || placeKey(named) === placeKey(name);
  if (!agrees(place.room, room.name) || !agrees(place.bookcase, bookcase.name)) return false;
  if (bookcase.kind !== 'shelves' || agrees(place.shelf, front.label)) return true;
  const shelves = shelvesOf(library, bookcase.id);
  const meant =
    shelves[shelfNumberOf(place.shelf) - 1] ?? shelfAtLevel(shelves, shelfLevelOf(place.shelf));
  return meant?.id === front.id;
}

/** Finds the shelves that a file names, and makes the rooms, bookcases and shelves that are missing. */
export class ShelfResolver {
  private readonly inside = new Map<string, Pieces>();
  private readonly lastOnShelf = new Map<string, number>();
  private readonly made = new Set<Piece>();
  private readonly edits: Edit[] = [];

  constructor(
    private readonly library: Library,
    private readonly nextId: () => string,
    private readonly unnamed: Record<'room' | 'bookcase', string>,
  ) {}

  /** The next free spot at a place. `edits` must be saved before a book is put there. */
  spotAt(place: NamedPlace): { shelfId: string; shelfOrder: number; edits: Edit[] } {
    const { id, kind } = this.bookcase(place);
    const hasShelves = kind === 'shelves';
    const shelf = this.shelf(id, (hasShelves && place.shelf) || '1');
    const shelfId = hasShelves && place.kind === 'backRow' ? this.backRow(id, shelf) : shelf.id;
    const last =
      this.lastOnShelf.get(shelfId) ?? orderedBooks(this.library, shelfId).at(-1)?.shelfOrder;
    const shelfOrder = (last ?? 0) + ORDER_STEP;
    this.lastOnShelf.set(shelfId, shelfOrder);
    return { shelfId, shelfOrder, edits: this.edits.splice(0) };
  }

  /** A level that the file skips is the only piece that fits, before one is made up. */
  private bookcase(place: NamedPlace): Piece {
    const rooms = place.room
      ? []
      : this.pieces('room', '').inOrder.filter(({ id }) =>
          this.pieces('bookcase', id).byName.has(placeKey(place.bookcase)),
        );
    const room = onlyOf(rooms) ?? this.named('room', '', place.room || this.unnamed.room);
    const mayBeAny = !place.bookcase && place.shelf;
    const candidates = mayBeAny ? this.pieces('bookcase', room.id).inOrder : [];
    const kind = place.kind === 'pile' || place.kind === 'box' ? place.kind : 'shelves';
    return (
      onlyOf(candidates.filter((piece) => piece.kind === kind)) ??
      this.named('bookcase', room.id, place.bookcase || this.unnamed.bookcase, kind)
    );
  }

  private backRow(bookcaseId: string, front: Piece): string {
    if (!front.backRowId) {
      front.backRowId = this.nextId();
      const set = { bookcaseId, order: front.order, behindId: front.id };
      this.edits.push({ entity: 'shelf', entityId: front.backRowId, set });
    }
    return front.backRowId;
  }

  private shelf(bookcaseId: string, name: string): Piece {
    const { inOrder, byName } = this.pieces('shelf', bookcaseId);
    const labelled = byName.get(placeKey(name));
    if (labelled) return labelled;
    const number = shelfNumberOf(name);
    if (number >= 1 && number <= SHELF_COUNT.max) return this.numberedShelf(bookcaseId, number);

    const level = shelfLevelOf(name);
    const unlabelled = shelfAtLevel(inOrder, level);
    // A shelf made for its number may yet get others below it.
    if (unlabelled && (level < 0 || !this.made.has(unlabelled))) return unlabelled;
    const index = inOrder.findLastIndex((shelf) => shelfLevelOf(shelf.name) <= level) + 1;
    return this.make('shelf', bookcaseId, name, index);
  }

  /** A bottom shelf that this import made stays below the numbered ones. */
  private numberedShelf(bookcaseId: string, number: number): Piece {
    const { inOrder } = this.pieces('shelf', bookcaseId);
    let count =
      inOrder.findLastIndex((shelf) => !this.made.has(shelf) || shelfLevelOf(shelf.name) <= 0) + 1;
    const existing = number <= count ? inOrder[number - 1] : undefined;
    for (; count < number - 1; count++) this.make('shelf', bookcaseId, '', count);
    return existing ?? this.make('shelf', bookcaseId, '', count);
  }

  private named(entity: Furniture, parentId: string, name: string, kind?: BookcaseKind): Piece {
    const { inOrder, byName } = this.pieces(entity, parentId);
    return byName.get(placeKey(name)) ?? this.make(entity, parentId, name, inOrder.length, kind);
  }

  private make(
    entity: Furniture,
    parentId: string,
    name: string,
    index: number,
    kind?: BookcaseKind,
  ): Piece {
    const { inOrder, byName } = this.pieces(entity, parentId);
    const { orderAt, renumbered } = insertionAt(inOrder, ({ order }) => order, index, 1);
    for (const { item, order } of renumbered) {
      item.order = order;
      this.edits.push({ entity, entityId: item.id, set: { order }, housekeeping: true } as Edit);
    }
    const order = orderAt(0);
    const piece = { id: this.nextId(), name, order, kind };
    inOrder.splice(index, 0, piece);
    byName.set(placeKey(name), piece);
    this.made.add(piece);
    const set = {
      room: { name, order },
      bookcase: { roomId: parentId, name, order, kind },
      shelf: { bookcaseId: parentId, label: name, order },
    }[entity];
    this.edits.push({ entity, entityId: piece.id, set } as Edit);
    return piece;
  }

  private pieces(entity: Furniture, parentId: string): Pieces {
    let pieces = this.inside.get(parentId);
    if (!pieces) {
      const inOrder = this.standing(entity, parentId);
      pieces = { inOrder, byName: new Map(inOrder.map((piece) => [placeKey(piece.name), piece])) };
      this.inside.set(parentId, pieces);
    }
    return pieces;
  }

  private standing(entity: Furniture, parentId: string): Piece[] {
    if (entity === 'shelf') return shelvesOf(this.library, parentId);
    const rows =
      entity === 'room' ? orderedRooms(this.library) : orderedBookcases(this.library, parentId);
    return rows.map((row) => ({ ...row }));
  }
}

const onlyOf = (pieces: readonly Piece[]): Piece | undefined =>
  pieces.length === 1 ? pieces[0] : undefined;
