import { LIMITS } from '@rafta/types';
import { ARCHIVE_LIMITS, isArchive, readArchive, type Archive } from '../archive';
import { decodeText, FileError, isZip, readText, runSteps, ZipFile, type OnStep } from '../files';
import { readDelimited } from './table/delimited';
import type { Sheet } from './table/findHeader';

const ODS_TYPE = 'application/vnd.oasis.opendocument.spreadsheet';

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

const isXls = (bytes: Uint8Array): boolean =>
  [0xd0, 0xcf, 0x11, 0xe0].every((byte, index) => bytes[index] === byte);

async function isWorkbook(zip: ZipFile): Promise<boolean> {
  if (zip.names.some((name) => name.toLowerCase() === 'xl/workbook.xml')) return true;
  return (
    zip.sizeOf(['mimetype']) === ODS_TYPE.length &&
    decodeText(await zip.read('mimetype')) === ODS_TYPE
  );
}

/** Tells by its content what a file is, and reads it. Rejects with a `FileError`. */
export async function openFile(
  bytes: Uint8Array,
  encoding?: string,
  onStep?: OnStep,
): Promise<OpenedFile> {
  const zip = isZip(bytes) ? await ZipFile.open(bytes, onStep) : null;
  if (zip && isArchive(zip)) return { archive: await readArchive(zip, onStep) };
  if (zip && !(await isWorkbook(zip))) throw new FileError('file_unsupported');
  if (bytes.length > LIMITS.importBytes) throw new FileError('file_too_large');

  let sheets: Sheet[];
  if (zip || isXls(bytes)) {
    const { readWorkbook } = await import('./workbook/readWorkbook');
    sheets = await readWorkbook(zip ?? bytes, onStep);
  } else {
    const text = await runSteps(readText(bytes, encoding), onStep);
    sheets = [{ name: '', table: await runSteps(readDelimited(text), onStep) }];
  }
  const [first, ...others] = sheets.filter(hasRows);
  if (!first) throw new FileError('file_empty');
  return { sheets: [first, ...others] };
}
