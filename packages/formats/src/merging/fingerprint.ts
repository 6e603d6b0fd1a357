import type { Book } from '@rafta/types';
import { fold } from '@rafta/logic/text';

export type Edition = Pick<Book, 'title' | 'authors' | 'isbn' | 'publisher'>;

/**
 * Names a row by the book that it describes, so that a later export in which the status or rating
 * has changed gives the same key. Books store it: changing it would make old imports look new.
 */
export function fingerprint({ title, authors, isbn, publisher }: Edition): string {
  const text = `${fold(`${title}\n${authors[0] ?? ''}`)}\n${isbn ?? fold(publisher ?? '')}`;
  let high = 0x811c9dc5;
  let low = text.length;
  for (let at = 0; at < text.length; at++) {
    high = Math.imul(high ^ text.charCodeAt(at), 0x01000193);
    low = Math.imul(low ^ (high >>> 13), 0x5bd1e995);
  }
  return `${(high >>> 0).toString(36)}-${(low >>> 0).toString(36)}`;
}

/** Tells apart the copies of one edition in a file, so that each row finds its own book again. */
export const nthCopyKey = (key: string, nth: number): string => (nth === 1 ? key : `${key}/${nth}`);

export const firstCopyKey = (key: string): string => key.replace(/\/\d+$/, '');
