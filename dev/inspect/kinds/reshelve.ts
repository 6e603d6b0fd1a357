import { atOnce } from '@rafta/formats/files';
import { newId } from '@rafta/logic/ids';
import { addBooks } from '@rafta/logic/shelving';
import { planSort } from '@rafta/logic/sorting';
import { libraryOf } from '@rafta/logic/sync';
import { SHELF_SORTS } from '@rafta/types';
import type { Inspector } from '../inspector';
import { readBookList } from '../readBookList';

const inspector: Inspector = {
  options: ['by'],
  async read({ bytes, options }) {
    const by = SHELF_SORTS.find((sort) => sort === options.by);
    if (!by) throw new Error(`Add --by with one of: ${SHELF_SORTS.join(', ')}.`);
    const [roomId, bookcaseId, id] = [newId(), newId(), newId()];
    const library = libraryOf([
      { entity: 'room', entityId: roomId, set: { name: 'Room' } },
      { entity: 'bookcase', entityId: bookcaseId, set: { roomId, name: 'Bookcase' } },
      { entity: 'shelf', entityId: id, set: { bookcaseId } },
    ]);
    const books = await readBookList(bytes);
    library.edit(addBooks(library, books, id));
    const { moves } = atOnce(planSort(library, { piece: { entity: 'shelf', id }, by }));
    return {
      moves: moves.map(({ book, after }) => ({ title: book.title, after: after?.title ?? null })),
    };
  },
};

export default inspector;
