import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { atOnce } from '../../src/files';
import {
  chosenBooks,
  EVERYTHING_NEW,
  importEdits,
  newImportRun,
  openFile,
  previewTable,
} from '../../src/importing';
import { libraryOf } from '../../src/sync';

const WORDS = {
  subtitle: 'Subtitle',
  rating: 'Rating',
  contributors: 'With',
  room: 'Home',
  bookcase: 'Bookcase',
};

export const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

export async function preview(file, { library = libraryOf(), encoding, order } = {}) {
  const { sheets } = await openFile(Buffer.from(file), atOnce, encoding);
  const { table } = sheets[0];
  const result = atOnce(previewTable(library, table, order));
  const problems = result.groups.problems.flatMap(({ row, problems }) =>
    problems.map(({ cause }) => `${row} ${cause}`),
  );
  return { ...result, table, problems, books: chosenBooks(result, EVERYTHING_NEW) };
}

export async function importInto(library, file) {
  const { books } = await preview(file, { library });
  const run = newImportRun(new Date(0));
  library.edit([...importEdits(library, books, run, WORDS)].flat());
  return run;
}

/** An xlsx file whose sheets hold these `<row>` elements. Style 1 is a date. */
export function workbook(sheets) {
  const each = (write) => Object.keys(sheets).map(write).join('');
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relation}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="st" Type="${relation}/styles" Target="styles.xml"/>${each((_, n) => `<Relationship Id="s${n}" Type="${relation}/worksheet" Target="worksheets/${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  Object.values(sheets).forEach((rows, n) => {
    parts[`xl/worksheets/${n}.xml`] = `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}

export const textCell = (place, text) =>
  `<c r="${place}" t="inlineStr"><is><t>${text}</t></is></c>`;
