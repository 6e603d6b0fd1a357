import { LIMITS } from '@rafta/types';
import { ARCHIVE_LIMITS, isArchive, readArchive, type Archive } from '../archive';
import {
  decodeText,
  FileError,
  isZip,
  readText,
  runSteps,
  ZipFile,
  type OnStep,
  type Steps,
} from '../files';
import type { HighlightFile } from './highlights/readers/HighlightFile';
import { isClippings, readClippings } from './highlights/readers/kindle';
import {
  isKoreaderHtml,
  isKoreaderJson,
  isKoreaderMarkdown,
  isKoreaderText,
  readKoreaderHtml,
  readKoreaderJson,
  readKoreaderMarkdown,
  readKoreaderText,
} from './highlights/readers/koreader';
import { isReadwise, readReadwise } from './highlights/readers/readwise';
import { readDelimited } from './table/delimited';
import type { Sheet, Table } from './table/findHeader';
import { isJson, readJson } from './table/json';

const ODS_TYPE = 'application/vnd.oasis.opendocument.spreadsheet';

/** Each kind has a preview of its own. */
export type OpenedFile =
  | { kind: 'archive'; archive: Archive }
  | { kind: 'highlights'; highlights: HighlightFile }
  | { kind: 'table'; sheets: [Sheet, ...Sheet[]] };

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

function* highlightFile(reading: Steps<HighlightFile>): Steps<OpenedFile> {
  const highlights = yield* reading;
  if (highlights.books.size + highlights.skipped.size === 0) throw new FileError('file_empty');
  return { kind: 'highlights', highlights };
}

function* tableFile(sheets: Sheet[]): Steps<OpenedFile> {
  const [first, ...others] = sheets.filter(hasRows);
  if (!first) throw new FileError('file_empty');
  if (isReadwise(first.table)) return yield* highlightFile(readReadwise(first.table));
  return { kind: 'table', sheets: [first, ...others] };
}

function* singleTable(reading: Steps<Table>): Steps<OpenedFile> {
  return yield* tableFile([{ name: '', table: yield* reading }]);
}

interface TextReader {
  recognizes: (text: string) => boolean;
  read: (text: string) => Steps<OpenedFile>;
}

/** The first that recognizes a text reads it. Any other text is taken for a delimited table. */
const TEXT_READERS: TextReader[] = [
  { recognizes: isKoreaderJson, read: (text) => highlightFile(readKoreaderJson(text)) },
  { recognizes: isKoreaderHtml, read: (text) => highlightFile(readKoreaderHtml(text)) },
  { recognizes: isKoreaderMarkdown, read: (text) => highlightFile(readKoreaderMarkdown(text)) },
  { recognizes: isKoreaderText, read: (text) => highlightFile(readKoreaderText(text)) },
  { recognizes: isClippings, read: (text) => highlightFile(readClippings(text)) },
  { recognizes: isJson, read: (text) => singleTable(readJson(text)) },
];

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
  if (zip && isArchive(zip)) return { kind: 'archive', archive: await readArchive(zip, onStep) };
  if (zip && !(await isWorkbook(zip))) throw new FileError('file_unsupported');
  if (bytes.length > LIMITS.importBytes) throw new FileError('file_too_large');

  if (zip || isXls(bytes)) {
    const { readWorkbook } = await import('./workbook/readWorkbook');
    return runSteps(tableFile(await readWorkbook(zip ?? bytes, onStep)), onStep);
  }
  const text = await runSteps(readText(bytes, encoding), onStep);
  const reader = TEXT_READERS.find(({ recognizes }) => recognizes(text));
  return runSteps(reader?.read(text) ?? singleTable(readDelimited(text)), onStep);
}
