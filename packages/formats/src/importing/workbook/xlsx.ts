import type { WorkBook } from '@e965/xlsx';
import { LIMITS } from '@rafta/types';
import { memoize, sumBy } from 'es-toolkit';
import { FileError, stage, type OnStep, type ZipFile } from '../../files';
import { parseParts } from './sheetJs';
import {
  closeTag,
  openTag,
  refuseDamaged,
  walkParts,
  type Attributes,
  type XmlVisitor,
} from './xml';

/** Of a sheet's XML. SheetJS cannot be interrupted, so it gets a few rows at a time. */
const CHARACTERS_PER_BATCH = 64 * 1024;
/** A shared string counts once for each batch that uses it. */
const MAX_PARSED_STRING_LENGTH = 6 * LIMITS.importBytes;
const NAMESPACES = 'http://schemas.openxmlformats.org';
const WORKSHEET = `${NAMESPACES}/officeDocument/2006/relationships/worksheet`;
const NEEDED_PART = /^xl\/(_rels\/workbook\.xml\.rels|(\w*sheets\/)?[^/]+\.xml)$/i;
/** These hold no values. For a link, SheetJS makes each cell that it spans, which may be all. */
const UNNEEDED_ELEMENTS = new Set(
  `borders calcChain cellStyles cellStyleXfs conditionalFormatting dataValidations definedNames
   drawing dxfs extLst f fills fonts hyperlinks`.split(/\s+/),
);
const CONTENT_TYPES = new Map([
  ['sst', 'sharedStrings'],
  ['styleSheet', 'styles'],
]);
/** A text's runs are written as one, since SheetJS drops styled runs that follow a plain one. */
const TEXT_TAGS = new Map([
  ['is', ['<is><t>', '</t></is>']],
  ['si', ['', '']],
  ['r', ['', '']],
  ['t', ['', '']],
]);
const SHARED_STRING_INDEX = /( t="s"[^>]*><v>)([^<]+)/g;

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/** One part in plain spelling, with its rows or shared strings taken out as `items`. */
class Part implements XmlVisitor {
  root = '';
  xml = '';
  readonly items: string[] = [];
  private pending: string[] = [];
  private rowNumber = 0;
  private inText = false;
  private inValue = false;

  open(tag: string, attributesOf: () => Attributes, selfClosing: boolean): boolean {
    const name = withoutPrefix(tag);
    if (this.inText ? !TEXT_TAGS.has(name) : UNNEEDED_ELEMENTS.has(name)) return false;
    if (name === 'is' || name === 'si') this.inText = true;
    this.root ||= name;
    this.inValue = name === 'v' || name === 't';
    const attributes = this.inValue ? {} : attributesOf();
    if (name === 'row' || name === 'si') this.xml += this.takePending();
    if (name === 'row') {
      this.rowNumber = Number(attributes.r) || this.rowNumber + 1;
      attributes.r = String(this.rowNumber);
    }
    if (name === 'workbook') attributes.xmlns = `${NAMESPACES}/spreadsheetml/2006/main`;
    // SheetJS refuses kinds of sheet that it does not know. As worksheets they are just empty.
    if (name === 'Relationship') attributes.Type = WORKSHEET;
    this.pending.push(TEXT_TAGS.get(name)?.[0] ?? openTag(name, attributes, selfClosing));
    return true;
  }

  close(tag: string, selfClosing: boolean): void {
    const name = withoutPrefix(tag);
    this.inValue = false;
    if (name === 'is' || name === 'si') this.inText = false;
    this.pending.push(TEXT_TAGS.get(name)?.[1] ?? closeTag(name, selfClosing));
    if (name === 'row' || name === 'si') this.items.push(this.takePending());
    if (name === this.root) this.xml += this.takePending();
  }

  text(text: string): void {
    if (this.inValue) this.pending.push(text);
  }

  private takePending(): string {
    return this.pending.splice(0).join('');
  }
}

/** The file's own list names parts that are left out here, which SheetJS would miss. */
function contentTypesOf(parts: ReadonlyMap<string, Part>): string {
  const overrides = [...parts].map(([path, { root }]) => {
    const type = CONTENT_TYPES.get(root);
    const ContentType = `application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml`;
    return type ? openTag('Override', { PartName: `/${path}`, ContentType }, true) : '';
  });
  return `<Types xmlns="${NAMESPACES}/package/2006/content-types">${overrides.join('')}</Types>`;
}

function* batchesOf(rows: readonly string[], minLength: number): Generator<string> {
  let batch = '';
  for (const row of rows) {
    if ((batch += row).length < minLength) continue;
    yield batch;
    batch = '';
  }
  if (batch) yield batch;
}

/** Renumbers the shared strings that these rows use, so that no others are parsed with them. */
function withOwnStrings(
  batch: string,
  shared: readonly string[],
): Record<'rows' | 'strings', string> {
  const used: string[] = [];
  const renumber = memoize(
    (index: number) => used.push(`<si><t>${shared[index] ?? refuseDamaged()}</t></si>`) - 1,
  );
  const rows = batch.replace(
    SHARED_STRING_INDEX,
    (_, start: string, index: string) => start + renumber(Number(index)),
  );
  return { rows, strings: used.join('') };
}

export async function readXlsx(zip: ZipFile, onStep: OnStep): Promise<WorkBook> {
  const paths = zip.names.filter((path) => NEEDED_PART.test(path));
  const parts = new Map(paths.map((path) => [path, new Part()]));
  await walkParts(zip, parts, stage(onStep, 0, 0.4));

  const frame = Object.fromEntries([...parts].map(([path, { xml }]) => [path, xml]));
  frame['[Content_Types].xml'] = contentTypesOf(parts);
  const workbook = parseParts(frame);
  // The frame is parsed again with each batch, so a larger one takes larger batches.
  const batchLength = CHARACTERS_PER_BATCH + sumBy(Object.values(frame), (xml) => xml.length);

  const [sharedPath = 'unused.xml', shared] =
    [...parts].find(([, { root }]) => root === 'sst') ?? [];
  const sheets = [...parts].filter(([, { root }]) => root === 'worksheet');
  const total = sumBy(sheets, ([, { items }]) => sumBy(items, (row) => row.length));
  const onBatch = stage(onStep, 0.4, 1);
  let [done, stringLength] = [0, 0];
  for (const [path, sheet] of sheets) {
    for (const batch of batchesOf(sheet.items, batchLength)) {
      const { rows, strings } = withOwnStrings(batch, shared?.items ?? []);
      stringLength += strings.length;
      if (stringLength > MAX_PARSED_STRING_LENGTH) throw new FileError('file_too_large');
      const { Sheets } = parseParts({
        ...frame,
        [path]: sheet.xml.replace('</sheetData>', (end) => rows + end),
        [sharedPath]: `<sst>${strings}</sst>`,
      });
      for (const name of workbook.SheetNames) {
        Object.assign(workbook.Sheets[name]?.['!data'] ?? [], Sheets[name]?.['!data']);
      }
      await onBatch((done += batch.length) / total);
    }
  }
  return workbook;
}
