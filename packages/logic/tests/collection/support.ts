import { newId } from '../../src/ids';
import { libraryOf } from '../../src/sync';

export const create = (entity, set) => ({ entity, entityId: newId(), set });
export const libraryWith = (...books) => libraryOf(books.map((set) => create('book', set)));

export const volume = (name, number, more = {}) => ({
  title: `${name} ${number}`,
  authors: ['Yaşar Kemal'],
  series: [{ name, number }],
  ...more,
});

export function finish(task) {
  for (;;) {
    const { done, value } = task.next();
    if (done) return value;
  }
}
