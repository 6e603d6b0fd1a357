import { readFile } from 'node:fs/promises';
import { basename, parse } from 'node:path';
import { atOnce } from '@rafta/formats/files';
import { matchSpines } from '@rafta/logic/spines';
import { readShelfPhoto } from '../../camera/readPhoto';
import { fromCaller } from '../../paths';
import type { Inspector } from '../inspector';
import { readImportedBooks } from '../readBookList';

const inspector: Inspector = {
  options: ['library'],
  async read({ path, bytes, options }) {
    if (!options.library) throw new Error('Name the books to look for with --library LIST.csv.');
    const books = await readImportedBooks(await readFile(fromCaller(options.library)));
    const candidates = books.map(({ details, place }) => ({ ...details, place }));
    const names = [basename(path), parse(path).name];
    const expected = candidates.filter(({ place }) => place && names.includes(place.shelf));
    const spines = atOnce(matchSpines(await readShelfPhoto(bytes), candidates, expected));
    return { spines: spines.map(({ match }) => ({ title: match?.title ?? null })) };
  },
};

export default inspector;
