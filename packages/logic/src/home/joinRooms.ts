import type { Bookcase, Edit, Room, Shelf } from '@rafta/types';
import { groupBy, sortBy } from 'es-toolkit';
import { dismissSuggestion } from '../collection';
import { autoTrash, type Library } from '../library';
import { newObjectId } from '../room';
import {
  moveBookcase,
  moveShelf,
  orderedBookcases,
  orderedBooks,
  orderedRooms,
  placeBooks,
  SHELF_COUNT,
  tiersOf,
  type Tier,
} from '../shelving';
import { fold } from '../text';

type IsLocked = (bookId: string) => boolean;
type Pair<Item> = [kept: Item, other: Item];

/** One save of a join. Each reads the library as those before it left it. */
type Step = (library: Library) => Edit[];

export interface RoomJoin {
  /** The bookcases, piles and boxes that both rooms hold, and which become one. */
  joined: Bookcase[];
  /** Those that both hold, and which stay two: locked books cannot move, or the shelves are too many. */
  sideBySide: Bookcase[];
  steps: Step[];
}

const nameKey = (name: string): string => `=${fold(name).replace(/\s/g, '')}`;
const apartKey = ({ id }: Room): string => `separateRoom/${id}`;

/** Rooms of one name, two at a time. Every device keeps the same one, so joins made at once agree. */
export function twinRooms(library: Library): Pair<Room>[] {
  const dismissed = new Set(library.rows('dismissal').map(({ key }) => key));
  const byName = groupBy(orderedRooms(library), ({ name }) => nameKey(name));
  return Object.values(byName).flatMap((rooms): Pair<Room>[] => {
    const asked = rooms.find((room) => !dismissed.has(apartKey(room)));
    const twin = rooms.find((room) => room !== asked);
    return asked && twin ? [sortBy([asked, twin], ['id']) as Pair<Room>] : [];
  });
}

export const keepRoomsApart = (rooms: readonly Room[]): Edit[] =>
  rooms.map((room) => dismissSuggestion({ key: apartKey(room), name: room.name }));

/** Pairs by each test in turn, so the surest comes first. */
function pairUp<Item>(
  kept: readonly Item[],
  others: readonly Item[],
  ...tests: ((kept: Item, other: Item) => boolean)[]
): { pairs: Pair<Item>[]; unpaired: Item[] } {
  const partners = new Map<Item, Item>();
  const waiting = new Set(others);
  for (const isTwin of tests) {
    for (const other of waiting) {
      const twin = kept.find((each) => !partners.has(each) && isTwin(each, other));
      if (!twin) continue;
      partners.set(twin, other);
      waiting.delete(other);
    }
  }
  return { pairs: [...partners], unpaired: [...waiting] };
}

const moveBooks =
  (to: Shelf, from: Shelf): Step =>
  (library) =>
    placeBooks(
      library,
      orderedBooks(library, from.id).map(({ id }) => id),
      to.id,
    );

function joinTiers([kept, { front, back }]: Pair<Tier>): Step[] {
  const steps = [moveBooks(kept.front, front)];
  if (!back) return steps;
  if (kept.back) return [...steps, moveBooks(kept.back, back)];
  const { id: behindId, bookcaseId, order } = kept.front;
  const set = { behindId, bookcaseId, order };
  return [...steps, (): Edit[] => [{ entity: 'shelf', entityId: back.id, set }]];
}

/** Shelves pair by their labels, and then from the top. Null if `other` cannot be emptied. */
function joinBookcases(
  library: Library,
  [kept, other]: Pair<Bookcase>,
  isLocked: IsLocked,
): Step[] | null {
  const [tiers, otherTiers] = [tiersOf(library, kept.id), tiersOf(library, other.id)];
  const { pairs, unpaired } = pairUp(
    tiers,
    otherTiers,
    (a, b) => a.front.label !== '' && nameKey(a.front.label) === nameKey(b.front.label),
    (a, b) => tiers.indexOf(a) === otherTiers.indexOf(b) && !(a.front.label && b.front.label),
  );
  const holdsLocked = library
    .children('shelf', other.id)
    .some((shelf) => library.children('book', shelf.id).some(({ id }) => isLocked(id)));
  if (holdsLocked || tiers.length + unpaired.length > SHELF_COUNT.max) return null;
  const labels = pairs.flatMap(([{ front }, twin]): Edit[] =>
    !front.label && twin.front.label
      ? [{ entity: 'shelf', entityId: front.id, set: { label: twin.front.label } }]
      : [],
  );
  return [
    ...pairs.flatMap(joinTiers),
    ...unpaired.map(
      ({ front }): Step =>
        (now) =>
          moveShelf(now, front.id, kept.id),
    ),
    (now): Edit[] => [...labels, ...autoTrash(now, 'bookcase', other.id)],
  ];
}

/** The reader's saved filters follow the room, and the kept one gains the objects that it lacks. */
function closeRoom(library: Library, [{ id: roomId }, other]: Pair<Room>): Edit[] {
  const held = library.children('roomObject', roomId).map(({ type }) => type);
  return [
    ...library
      .children('roomObject', other.id)
      .filter(({ type }) => !held.includes(type))
      .map(({ type, x, depth }): Edit => ({
        entity: 'roomObject',
        entityId: newObjectId(library, roomId, type),
        set: { roomId, type, x, depth },
      })),
    ...library
      .children('savedFilter', other.id)
      .map(({ id }): Edit => ({ entity: 'savedFilter', entityId: id, set: { roomId } })),
    ...autoTrash(library, 'room', other.id),
  ];
}

/** Makes two rooms one. After any step every book has a place, so a join that stops can be run again. */
export function planRoomJoin(library: Library, rooms: Pair<Room>, isLocked: IsLocked): RoomJoin {
  const [kept, other] = rooms;
  const arriving = orderedBookcases(library, other.id);
  const { pairs } = pairUp(
    orderedBookcases(library, kept.id),
    arriving,
    (a, b) => a.kind === b.kind && nameKey(a.name) === nameKey(b.name),
  );
  const join: RoomJoin = { joined: [], sideBySide: [], steps: [] };
  for (const [here, there] of pairs) {
    const steps =
      joinBookcases(library, [here, there], isLocked) ??
      joinBookcases(library, [there, here], isLocked);
    (steps ? join.joined : join.sideBySide).push(here);
    join.steps.push(...(steps ?? []));
  }
  for (const { id } of arriving) join.steps.push((now) => moveBookcase(now, id, kept.id));
  join.steps.push((now) => closeRoom(now, rooms));
  return join;
}
