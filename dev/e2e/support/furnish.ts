import { newId } from '@rafta/logic/ids';
import { addBooks, createBookcase, createRoom, orderedShelves } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';
import type { Edit } from '@rafta/types';

interface Home {
  edits: Edit[];
  roomId: string;
  /** The bookcase's link. */
  path: string;
  idOf(title: string): string;
}

export const numbered = (name: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => `${name} ${index + 1}`);

/** "Salon › Pencere yanı", holding these titles shelf by shelf. */
export function furnish(shelves: string[][], unplaced: string[] = []): Home {
  const bookcase = {
    id: newId(),
    roomId: newId(),
    name: 'Pencere yanı',
    shelfCount: shelves.length,
  };
  const room = createRoom(libraryOf([]), { id: bookcase.roomId, name: 'Salon' });
  const furniture = [...room, ...createBookcase(libraryOf(room), bookcase)];
  const library = libraryOf(furniture);

  const ids = new Map([...shelves.flat(), ...unplaced].map((title) => [title, newId()]));
  const idOf = (title: string): string => ids.get(title) ?? '';
  const shelve = (shelfId: string | null, titles: string[] = []): Edit[] =>
    addBooks(
      library,
      titles.map((title) => ({ id: idOf(title), title })),
      shelfId,
    );
  const shelved = orderedShelves(library, bookcase.id).flatMap(({ id }, row) =>
    shelve(id, shelves[row]),
  );
  return {
    edits: [...furniture, ...shelved, ...shelve(null, unplaced)],
    roomId: bookcase.roomId,
    path: `/bookcases/${bookcase.id}`,
    idOf,
  };
}
