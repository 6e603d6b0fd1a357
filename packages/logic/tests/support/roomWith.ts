import type { Edit } from '@rafta/types';
import fc from 'fast-check';
import { newId } from '../../src/ids';

export const SEEDED = { seed: 7 };
export const fraction = fc.nat(1000).map((thousandths) => thousandths / 1000);
export const roomId = newId();

/** A room whose bookcases hold so many books, shelf by shelf. */
export function roomWith(bookcases: number[][]): Edit[] {
  const edits: Edit[] = [{ entity: 'room', entityId: roomId, set: { name: 'Salon' } }];
  bookcases.forEach((shelves, order) => {
    const bookcaseId = newId();
    edits.push({ entity: 'bookcase', entityId: bookcaseId, set: { roomId, name: 'Ceviz', order } });
    shelves.forEach((count, row) => {
      const shelfId = newId();
      edits.push({ entity: 'shelf', entityId: shelfId, set: { bookcaseId, order: row } });
      for (let nth = 1; nth <= count; nth += 1) {
        const set = {
          title: `Cilt ${nth}`,
          pageCount: 1 + ((nth * 271) % 900),
          shelfId,
          shelfOrder: nth,
        };
        edits.push({ entity: 'book', entityId: newId(), set });
      }
    });
  });
  return edits;
}
