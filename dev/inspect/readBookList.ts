import { atOnce } from '@rafta/formats/files';
import { newBooks, openFile, previewTable, type ImportedBook } from '@rafta/formats/importing';
import type { NewBook } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';

/** The books of a table in its order, as an import reads them. */
export async function readImportedBooks(bytes: Uint8Array): Promise<ImportedBook[]> {
  const opened = await openFile(bytes);
  if (!('sheets' in opened)) throw new Error('The file must be a list of books.');
  const [{ table }] = opened.sheets;
  if (!table.columns.includes('title')) throw new Error('No column is known to hold the titles.');
  const preview = atOnce(previewTable(libraryOf(), table));
  return newBooks(preview);
}

export const readBookList = async (bytes: Uint8Array): Promise<NewBook[]> =>
  (await readImportedBooks(bytes)).map(({ details }) => details);
