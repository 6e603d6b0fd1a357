import type { Fields } from '@rafta/types';
import { generateLibrary } from '../../demo/generateLibrary';
import { madeUpProse } from '../../demo/phrases';
import { seededRandom } from '../../demo/random';

const HEADER =
  'Book Id,Title,Author,Author l-f,Additional Authors,ISBN,ISBN13,My Rating,Average Rating,Publisher,Binding,Number of Pages,Year Published,Original Publication Year,Date Read,Date Added,Bookshelves,Bookshelves with positions,Exclusive Shelf,My Review,Spoiler,Private Notes,Read Count,Owned Copies';

const quoted = (text: string): string =>
  /[",\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;

/** A made-up library in Goodreads' columns, under their header. */
export function goodreadsRows(books: number, seed: number): string[][] {
  const random = seededRandom(seed);
  const columns = HEADER.split(',');
  const rows = generateLibrary({ books, seed }).flatMap((edit, index) => {
    if (edit.entity !== 'book' || !('set' in edit)) return [];
    const book = edit.set as Partial<Fields<'book'>>;
    const isRead = book.status === 'finished';
    const day = `${random.int(2010, 2026)}/0${random.int(1, 9)}/${random.int(10, 28)}`;
    const cells: Record<string, unknown> = {
      'Book Id': index,
      Title: book.title,
      Author: book.authors?.[0],
      'Author l-f': book.authors?.[0]?.split(' ').reverse().join(', '),
      'Additional Authors': book.translators?.join(', '),
      ISBN: '=""',
      ISBN13: `="${book.isbn ?? ''}"`,
      'My Rating': isRead ? random.int(0, 5) : 0,
      'Average Rating': '3.91',
      Publisher: book.publisher,
      Binding: 'Paperback',
      'Number of Pages': book.pageCount,
      'Year Published': book.year,
      'Date Read': isRead && random.chance(60) ? day : '',
      'Date Added': day,
      Bookshelves: [isRead ? [] : 'to-read', book.tags ?? []].flat().join(', '),
      'Exclusive Shelf': isRead ? 'read' : 'to-read',
      'My Review': isRead && random.chance(20) ? `${madeUpProse(random, 'tr', 60)}<br/>` : '',
      'Read Count': Number(isRead),
      'Owned Copies': 0,
    };
    return [columns.map((name) => String(cells[name] ?? ''))];
  });
  return [columns, ...rows];
}

export const goodreadsExport = (books: number, seed = 21): string =>
  goodreadsRows(books, seed)
    .map((cells) => `${cells.map(quoted).join()}\n`)
    .join('');
