import { readFile } from 'node:fs/promises';
import { atOnce } from '@rafta/formats/files';
import { newId } from '@rafta/logic/ids';
import { searchLibrary } from '@rafta/logic/search';
import { libraryOf, type Library } from '@rafta/logic/sync';
import { fromCaller } from '../../paths';
import type { Inspector } from '../inspector';
import { readBookList } from '../readBookList';

async function importedLibrary(path: string): Promise<Library> {
  const books = await readBookList(await readFile(fromCaller(path)));
  return libraryOf(books.map((set) => ({ entity: 'book', entityId: newId(), set })));
}

const inspector: Inspector = {
  options: ['library'],
  async read({ bytes, options }) {
    if (!options.library) throw new Error('Name the books to search with --library LIST.csv.');
    const library = await importedLibrary(options.library);
    const queries = new TextDecoder().decode(bytes).split(/\r\n?|\n/);
    if (queries.at(-1) === '') queries.pop();
    const results = queries.map((query) =>
      atOnce(searchLibrary(library, query, { limit: Infinity })).hits.map(
        ({ bookId }) => library.row('book', bookId)?.title,
      ),
    );
    return { results };
  },
};

export default inspector;
