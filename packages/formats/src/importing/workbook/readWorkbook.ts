import { LIMITS } from '@rafta/types';
import { maxBy } from 'es-toolkit';
import { FileError, type Steps, type ZipReader } from '../../files';
import { knownColumns, type Table } from '../table/findHeader';
import { readDateStyles, readStrings, type Lookups } from './cellValues';
import { readPart, unescaped } from './readPart';
import { readSheet, type Spend } from './readSheet';

const WORKBOOK = 'xl/workbook.xml';
const RELATIONSHIPS = 'xl/_rels/workbook.xml.rels';
const MOST_XML_BYTES = 3 * LIMITS.importBytes;
const MOST_CELLS = 20_000_000;

export interface Sheet {
  name: string;
  table: Table;
}

interface Part {
  /** Such as `worksheet` or `styles`. */
  kind: string;
  path: string;
}

export const isWorkbook = (zip: ZipReader): boolean => zip.has(WORKBOOK);

function* partsById(zip: ZipReader): Steps<Map<string | undefined, Part>> {
  const parts = new Map<string | undefined, Part>();
  yield* readPart(zip, RELATIONSHIPS, {
    open(name, attributes) {
      if (name !== 'Relationship') return;
      const { Id: id, Type: type = '', Target: target = '' } = attributes();
      const path = unescaped(target.startsWith('/') ? target.slice(1) : `xl/${target}`);
      parts.set(id, { kind: type.slice(type.lastIndexOf('/') + 1), path });
    },
  });
  return parts;
}

/** The path of each sheet of cells by its name, in the order of their tabs. */
function* readContents(zip: ZipReader): Steps<{ paths: Map<string, string>; lookups: Lookups }> {
  const parts = yield* partsById(zip);
  const paths = new Map<string, string>();
  let countsFrom1904 = false;
  yield* readPart(zip, WORKBOOK, {
    open(name, attributes) {
      if (name === 'workbookPr') countsFrom1904 ||= /^(1|true)$/.test(attributes().date1904 ?? '');
      if (name !== 'sheet') return;
      const id = Object.entries(attributes()).find(([key]) => key.endsWith(':id'))?.[1];
      const part = parts.get(id);
      if (part?.kind === 'worksheet') paths.set(unescaped(attributes().name ?? ''), part.path);
    },
  });

  const [strings, styles] = ['sharedStrings', 'styles'].map(
    (kind) => [...parts.values()].find((part) => part.kind === kind && zip.has(part.path))?.path,
  );
  refuseIfTooLarge(zip, [...paths.values(), strings ?? '', styles ?? '']);
  const lookups: Lookups = {
    strings: strings ? yield* readStrings(zip, strings) : [],
    dateStyles: styles ? yield* readDateStyles(zip, styles) : [],
    countsFrom1904,
  };
  return { paths, lookups };
}

function refuseIfTooLarge(zip: ZipReader, paths: string[]): void {
  const size = zip.sizeOf([WORKBOOK, RELATIONSHIPS, ...paths]);
  if (size > MOST_XML_BYTES) throw new FileError('file_too_large');
}

/**
 * A workbook's sheets, with the likeliest list of books first. The xlsx libraries that run without
 * workers or streams parse in one step, which would freeze the screen.
 */
export function* readWorkbook(zip: ZipReader): Steps<Sheet[]> {
  refuseIfTooLarge(zip, []);
  const { paths, lookups } = yield* readContents(zip);
  let cellsLeft = MOST_CELLS;
  const spend: Spend = (cells) => {
    cellsLeft -= cells;
    if (cellsLeft < 0) throw new FileError('file_too_large');
  };
  const sheets: Sheet[] = [];
  for (const [name, path] of paths) {
    sheets.push({ name, table: yield* readSheet(zip, path, lookups, spend) });
  }
  const likeliest = maxBy(sheets, ({ table }) => knownColumns(table));
  return likeliest ? [likeliest, ...sheets.filter((sheet) => sheet !== likeliest)] : [];
}
