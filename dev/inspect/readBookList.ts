import { atOnce } from '@rafta/formats/files';
import { newBooks, openFile, previewTable } from '@rafta/formats/importing';
import type { NewBook } from '@rafta/logic/shelving';
import { libraryOf } from '@rafta/logic/sync';

/** The books of a table in its order, as an import reads them. */
export async function readBookList(bytes: Uint8Array): Promise<NewBook[]> {
  const opened = await openFile(bytes);
  if (!('sheets' in opened)) throw new Error('The file must be a list of books.');
  const [{ table }] = opened.sheets;
  if (!table.columns.includes('title')) throw new Error('No column is known to hold the titles.');
  const preview = atOnce(previewTable(libraryOf(), table));
  return newBooks(preview).map(({ details }) => details);
}
