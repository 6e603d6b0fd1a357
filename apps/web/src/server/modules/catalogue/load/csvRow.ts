import {
  bareCell,
  meansNothing,
  readCount,
  readIsbnCells,
  readNames,
  readYear,
  vocabulary,
  type Field,
  type Table,
} from '@rafta/formats/importing';
import { typedSeries } from '@rafta/logic/books';
import { toListing } from '../listing';
import type { FileRecord } from './fileRecord';

/** The columns that a catalogue has beyond those of a reader's own list. */
const catalogueColumn = vocabulary({
  cover: 'Cover, Cover URL, Image, Image URL, Kapak, Kapak resmi',
  tags: 'Subject, Subjects, Topic, Topics, Konular',
  originalTitle: 'Original title, Özgün adı, Orijinal adı',
});

const SUM_ROW = /^(grand |genel )?(total|toplam):?$/i;

type Column = Field | 'cover';

/** Reads the rows under one header. An empty row, or the header again, is null. */
export function rowReader({
  grid,
  headerIndex,
  columns,
  format,
}: Table): (cells: string[]) => Omit<FileRecord, 'record'> | null {
  const header = grid[headerIndex] ?? [];
  const places = new Map<Column | null, number[]>();
  columns.forEach((field, place) => {
    const column = catalogueColumn(header[place] ?? '') ?? field;
    places.set(column, [...(places.get(column) ?? []), place]);
  });

  return (cells) => {
    if (cells.every((cell, place) => !cell.trim() || cell.trim() === header[place]?.trim()))
      return null;
    if (cells.slice(header.length).some((cell) => cell.trim())) {
      return {
        listing: null,
        problems: [
          'It has more cells than the header. Put quotation marks around a cell that holds the separator.',
        ],
      };
    }
    const all = (column: Column): string[] =>
      (places.get(column) ?? [])
        .map((place) => bareCell(cells[place] ?? ''))
        .filter((cell) => cell && (column === 'title' || !meansNothing(cell)));
    const first = (column: Column): string => all(column)[0] ?? '';
    const authors = first('surname') ? [`${first('authors')} ${first('surname')}`] : all('authors');
    const number = readIsbnCells(all('isbn'));
    const isRemark = SUM_ROW.test(first('title')) || !/[\p{L}\p{N}]/u.test(first('title'));
    if (isRemark && !number?.isbn && authors.length === 0)
      return { listing: null, problems: ['It is not a book.'] };

    const listing = toListing({
      title: first('title'),
      subtitle: first('subtitle'),
      authors: authors.flatMap((cell) => readNames(cell, format.names)),
      translators: all('translators').flatMap((cell) => readNames(cell, format.names)),
      isbns: [number?.isbn],
      publisher: first('publisher'),
      year: readYear(first('year')),
      language: first('language'),
      pageCount: readCount(first('pageCount')),
      subjects: all('tags').flatMap((cell) => cell.split(/[,;|/]/)),
      series: typedSeries(first('series')).map(({ name, number }, place) => ({
        name,
        number: number ?? (place === 0 ? first('seriesNumber') : null),
      })),
      originalTitle: first('originalTitle'),
      coverUrl: first('cover'),
    });
    if (!listing) return { listing, problems: ['It has no title.'] };

    const { year, language, pageCount, coverUrl: cover } = listing;
    const problems = Object.entries({
      isbn: number?.isbn,
      year,
      language,
      pageCount,
      cover,
    }).flatMap(([column, value]) => {
      const cell = value ? '' : first(column as Column);
      return cell ? `"${cell.slice(0, 60)}" is no ${column}, and was left out.` : [];
    });
    return { listing, problems };
  };
}
