import type { WorkBook } from '@e965/xlsx';
import { pick } from 'es-toolkit';
import { FileError, stage, type OnStep, type ZipFile } from '../../files';
import { parseParts } from './sheetJs';
import { closeTag, openTag, walkParts, type XmlVisitor } from './xml';

/** About as many filled cells as the largest .xlsx holds. */
const MAX_EXPANDED = 5_000_000;

/** An .ods stores equal rows, cells and spaces once, with a count that SheetJS obeys without limit. */
function odsPart(): XmlVisitor & { xml: string } {
  let [rows, columns, expanded] = [1, 0, 0];
  const count = (written?: string): number => Math.max(1, parseInt(written ?? '') || 1);
  return {
    xml: '',
    open(name, attributesOf, selfClosing) {
      const attributes = attributesOf();
      // Excel writes this for a failed formula, and SheetJS would refuse the file.
      if (attributes['office:value-type'] === 'error') {
        this.xml += openTag(name, pick(attributes, ['table:number-columns-repeated']), true);
        return false;
      }
      if (name.endsWith('table-row')) rows = count(named(attributes, 'number-rows-repeated'));
      if (name.endsWith('table-cell'))
        columns = count(named(attributes, 'number-columns-repeated'));
      if (name.startsWith('text:') || named(attributes, 'value-type')) {
        expanded += rows * columns;
        columns = 0;
      }
      if (name === 'text:s') expanded += count(attributes['text:c']);
      if (expanded > MAX_EXPANDED) throw new FileError('file_too_large');
      this.xml += openTag(name, attributes, selfClosing);
      return true;
    },
    close(name, selfClosing) {
      if (name.endsWith('table-cell')) columns = 0;
      this.xml += closeTag(name, selfClosing);
    },
    text(text) {
      this.xml += text;
    },
  };
}

/** An attribute's value, whatever its prefix. */
const named = (attributes: Record<string, string>, name: string): string | undefined =>
  Object.entries(attributes).find(([key]) => key.endsWith(name))?.[1];

export async function readOds(zip: ZipFile, onStep: OnStep): Promise<WorkBook> {
  const [content, styles] = [odsPart(), odsPart()];
  const parts = new Map([['content.xml', content]]);
  if (zip.has('styles.xml')) parts.set('styles.xml', styles);
  await walkParts(zip, parts, stage(onStep, 0, 0.5));
  // SheetJS knows an .ods by its manifest, and requires styles, which the format does not.
  return parseParts({
    'META-INF/manifest.xml': '<manifest/>',
    'content.xml': content.xml,
    'styles.xml': styles.xml || '<styles/>',
  });
}
