import { LIMITS } from '@rafta/types';
import { ARCHIVE_LIMITS, isArchive, readArchive, type Archive } from '../archive';
import { FileError, isZip, readText, ZipReader, type Steps } from '../files';
import { readDelimited } from './table/delimited';
import { isWorkbook, readWorkbook, type Sheet } from './workbook/readWorkbook';

export type OpenedFile = { archive: Archive } | { sheets: [Sheet, ...Sheet[]] };

/** Refuses by size alone, before any of the file is read. An archive's covers need more room. */
export function checkFileSize({ name, size }: { name: string; size: number }): void {
  if (!/\.zip$/i.test(name) && size > LIMITS.importBytes) throw new FileError('file_too_large');
  if (size > ARCHIVE_LIMITS.fileBytes) throw new FileError('archive_too_large');
}

/** A lone row counts when it is no known header, since it may be a book. */
function hasRows({ table: { grid, headerIndex, columns } }: Sheet): boolean {
  const first = columns.includes('title') ? headerIndex + 1 : 0;
  return grid.some((cells, index) => index >= first && cells.some((cell) => cell.trim()));
}

/** Tells by its content what a file is, and reads it. Throws a `FileError`. */
export function* openFile(bytes: Uint8Array, encoding?: string): Steps<OpenedFile> {
  const zip = isZip(bytes) ? yield* ZipReader.open(bytes) : null;
  if (zip && isArchive(zip)) return { archive: yield* readArchive(zip) };
  if (zip && !isWorkbook(zip)) throw new FileError('file_unsupported');
  if (bytes.length > LIMITS.importBytes) throw new FileError('file_too_large');

  const sheets = zip
    ? yield* readWorkbook(zip)
    : [{ name: '', table: yield* readDelimited(yield* readText(bytes, encoding)) }];
  const [first, ...others] = sheets.filter(hasRows);
  if (!first) throw new FileError('file_empty');
  return { sheets: [first, ...others] };
}
