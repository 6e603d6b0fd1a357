import { addBooks, createBookcase, createRoom, orderedShelves } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';
import type { Edit } from '@rafta/types';
import { chunk } from 'es-toolkit';
import { seededRandom, type Random } from './random';
import { REAL_TITLES, type RealTitle } from './titles';

const BOOKS_PER_SHELF = 11;

function roomOf(random: Random, name: string, bookcaseName: string, works: RealTitle[]): Edit[] {
  const rows = chunk(works, BOOKS_PER_SHELF);
  const [roomId, id] = [random.id(), random.id()];
  const room = createRoom(libraryOf([]), { id: roomId, name });
  const bookcase = { id, roomId, name: bookcaseName, shelfCount: rows.length };
  const furniture = [...room, ...createBookcase(libraryOf(room), bookcase)];
  const library = libraryOf(furniture);
  const books = orderedShelves(library, id).flatMap((shelf, row) =>
    addBooks(library, rows[row]?.map((work) => ({ ...work, id: random.id() })) ?? [], shelf.id),
  );
  return [...furniture, ...books];
}

/** Two readers who move in together. Each has a Salon, and two books are entered by both. */
export function demoHousehold(): { host: Edit[]; housemate: Edit[] } {
  const random = seededRandom(1934);
  return {
    host: roomOf(random, 'Salon', 'Büyük kitaplık', REAL_TITLES.slice(0, 33)),
    housemate: [
      ...roomOf(random, 'Salon', 'Kapı yanı', REAL_TITLES.slice(31, 53)),
      ...roomOf(random, 'Atölye', 'Duvar rafı', REAL_TITLES.slice(-11)),
    ],
  };
}
