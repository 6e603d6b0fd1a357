import { readFile } from 'node:fs/promises';
import { atOnce } from '@rafta/formats/files';
import { newBooks, openFile, previewTable } from '@rafta/formats/importing';
import { newId } from '@rafta/logic/ids';
import { searchLibrary } from '@rafta/logic/search';
import { libraryOf, type Library } from '@rafta/logic/sync';
import { fromCaller } from '../../paths';
import type { Inspector } from '../inspector';

async function importedLibrary(path: string): Promise<Library> {
  const opened = await openFile(await readFile(fromCaller(path)));
  if (!('sheets' in opened)) throw new Error('The library must be a list of books.');
  const preview = atOnce(previewTable(libraryOf(), opened.sheets[0].table));
  return libraryOf(
    newBooks(preview).map(({ details }) => ({
      entity: 'book',
      entityId: newId(),
      set: details,
    })),
  );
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
