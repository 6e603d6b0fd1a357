import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const relation = (id, kind, target) =>
  `<Relationship Id="${id}" Type="${RELATION}/${kind}" Target="${target}"/>`;

/** The XML of a workbook whose sheets hold these `<row>` elements. Style 1 is a date, and 2 is `format`. */
export function workbookParts(
  sheets,
  { strings = '', format = '', settings = '', merged = [] } = {},
) {
  const each = (write) => Object.keys(sheets).map(write).join('');
  const merges = merged.map((range) => `<mergeCell ref="${range}"/>`).join('');
  return {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATION}"><workbookPr ${settings}/><sheets>${each((name, n) => `<sheet name="${name}" r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relation('a', 'styles', 'styles.xml')}${relation('b', 'sharedStrings', '/xl/strings.xml')}${each((_, n) => relation(`s${n}`, 'worksheet', `${n}.xml`))}</Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${format}"/></numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/strings.xml': `<sst>${strings}</sst>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, n) => [
        `xl/${n}.xml`,
        `<worksheet><sheetData>${rows}</sheetData><mergeCells>${merges}</mergeCells></worksheet>`,
      ]),
    ),
  };
}

export const zipped = (parts, options) =>
  zipSync(
    mapValues(parts, (xml) => strToU8(xml)),
    options,
  );

export const workbook = (sheets, options) => zipped(workbookParts(sheets, options));

export const textCell = (place, text) =>
  `<c r="${place}" t="inlineStr"><is><t>${text}</t></is></c>`;

/** Rows from A1 on, without their empty cells. */
export const textRows = (rows) =>
  rows
    .map((texts, row) => texts.map((text, at) => text && textCell('ABCDEF'[at] + (row + 1), text)))
    .map((cells, row) => `<row r="${row + 1}">${cells.join('')}</row>`)
    .join('');
