import { utils, write } from '@e965/xlsx';
import { escape, mapKeys, mapValues, omit, range } from 'es-toolkit';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { openFile } from '../src/importing';
import { preview } from './support';
import { textCell, textRows, workbook, workbookParts, zipped } from './workbooks';

const gridOf = async (bytes) => (await openFile(bytes)).sheets[0].table.grid;

test('any text survives, and progress only rises', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'aİş<&"> \n😀'), minLength: 1 });
  const rows = fc.sample(fc.tuple(text, text, text), { seed: 9, numRuns: 3000 });
  const bytes = workbook({ A: textRows(rows.map((texts) => texts.map(escape))) });
  expect(await gridOf(bytes)).toEqual(rows);
  const steps = [];
  await openFile(bytes, undefined, async (progress) => void steps.push(progress));
  expect(steps.length).toBeGreaterThan(20);
  const shares = steps.filter(Boolean);
  expect(shares.length).toBeGreaterThan(2);
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
});

test.each([
  ['a number', '<c><v>4.4000000000000004</v></c>', {}, '4.4'],
  ['a formula', '<c t="str"><f>A1&amp;B1</f><v>Huzur</v></c>', {}, 'Huzur'],
  ['a failed formula', '<c t="e"><f>1/0</f><v>#DIV/0!</v></c>', {}, ''],
  ['another program’s data', '<c><v>1</v><extLst><v>9</v></extLst></c>', {}, '1'],
  ['its value twice', '<c t="inlineStr"><v>1.0</v><is><t>1.</t></is></c>', {}, '1.'],
  [
    'plain text, then styled',
    '<c t="inlineStr"><is><t>Beş </t><r><t>Şehir</t></r><phoneticPr fontId="1"/></is></c>',
    {},
    'Beş Şehir',
  ],
  ['a ticked box', '<c t="b"><v>1</v></c>', {}, 'true'],
  ['a late evening', '<c s="1"><v>45356.99</v></c>', {}, '2024-03-05'],
  ['an old Mac’s date', '<c s="1"><v>43894</v></c>', { settings: 'date1904="1"' }, '2024-03-05'],
  [
    'a Turkish date',
    '<c s="2"><v>45352</v></c>',
    { format: '[$-41F]d\\ mmmm\\ yyyy;@' },
    '2024-03-01',
  ],
  ['a month', '<c s="2"><v>45352</v></c>', { format: 'mmm\\-yy' }, '2024-03'],
  ['a count with a unit', '<c s="2"><v>320</v></c>', { format: '[Red]0 &quot;sayfa&quot;' }, '320'],
  [
    'text in several styles, with its pronunciation',
    '<c t="s"><v>1</v></c>',
    {
      strings:
        '<si><t/></si><si>\n<r><t>Kürk </t></r>\n<r><t>Mantolu</t></r><rPh><t>x</t></rPh></si>',
    },
    'Kürk Mantolu',
  ],
  [
    'escaped text',
    '<c t="s"><v>0</v></c>',
    { strings: '<si><t>&#350;_x000D_\n&#128512;&amp;lt;_x005F_x0041_<![CDATA[&amp;]]></t></si>' },
    'Ş\n😀&lt;_x0041_&amp;',
  ],
])('a cell with %s', async (_, cell, options, text) => {
  const rows = `<row>${cell}${textCell('B1', 'next')}</row>`;
  expect(await gridOf(workbook({ A: rows }, options))).toEqual([[text, 'next']]);
});

const LIST = [
  ['Kitap', 'Yazar', 'Raf'],
  ['Huzur', 'Tanpınar', 'Üst'],
  ['Beş Şehir', '', ''],
  ['Günlük', 'Oğuz Atay', '', 'imzalı'],
];

test('elements may have a prefix', async () => {
  const parts = workbookParts({ A: textRows(LIST) });
  const prefixed = mapValues(parts, (xml) => xml.replace(/<\/?/g, '$&x:'));
  expect(await gridOf(zipped(prefixed))).toEqual(await gridOf(zipped(parts)));
});

test('cells in their usual spelling read as they do in any other', async () => {
  const endings = fc.constantFrom(
    '/>',
    ' s="1"/>',
    '><v>-4.5E+2</v></c>',
    ' s="1" t="n"><v>45356</v></c>',
    ' t="s"><v>0</v></c>',
    ' s="0" t="s"><v>1</v></c>',
    ' t="s" s="0"><v>2</v></c>\n',
    ' t="b"><f t="shared" si="0"/><v>1</v></c>',
    ' t="str"><f>A1</f><v>a&amp;b</v></c>',
    ' t="inlineStr"><is><t>İ&lt;_x000D_\n</t></is></c>',
  );
  const rows = fc
    .sample(fc.array(endings, { maxLength: 6 }), { seed: 4, numRuns: 2000 })
    .map((cells, row) => cells.map((ending, at) => `<c r="${'ABDEFH'[at]}${row + 1}"${ending}`))
    .map((cells, row) => `<row r="${2 * row + 1}" ht="9">${cells.join('')}<c><v>7</v></c></row>`);
  const strings =
    '<si><t>Ş&amp;</t></si><si><t xml:space="preserve"> a\r\n</t></si><si><r><t>b</t></r></si>';
  const parts = workbookParts({ A: rows.join('') }, { strings });
  const spaced = mapValues(parts, (xml) => xml.replace(/<(c|si|row)\b/g, '$& '));
  expect(await gridOf(zipped(parts))).toEqual(await gridOf(zipped(spaced)));
});

test.each([
  ['<!--', '-->'],
  ['<![CDATA[', ']]>'],
  ['<?note ', '?>'],
  ['<extLst>', '</extLst>'],
])('what looks like a cell within %s is none, wherever two pieces meet', async (start, end) => {
  for (const padding of range(32_730, 32_745)) {
    const rows = `${' '.repeat(padding)}<row>${start}${textCell('B1', 'x')}${end}${textCell('A1', 'a')}</row>`;
    expect(await gridOf(zipped(workbookParts({ A: rows }), { level: 0 }))).toEqual([['a']]);
  }
});

test('rows without numbers, and their shared texts, keep their places in a long sheet', async () => {
  const texts = range(6000).map((row) => (row % 7 ? `Kitap ${row} $&` : ''));
  const strings = texts
    .map((text) => (text ? `<si><t>${escape(text)}</t></si>` : '<si/>'))
    .join('');
  const shared = (index) => `<c t='s'><v xml:space="preserve">${index}</v></c>`;
  const rows = texts.map((_, row) => `<row>${shared(5999 - row)}${shared(1)}</row><row/>`).join('');
  const { sheets } = await openFile(
    workbook({ A: rows, B: `<row>${shared(2)}</row>` }, { strings }),
  );
  expect(Object.fromEntries(sheets.map(({ name, table }) => [name, table.grid]))).toEqual({
    A: texts
      .toReversed()
      .flatMap((text) => [[text, texts[1]], []])
      .slice(0, -1),
    B: [[texts[2]]],
  });
});

test.each([
  ['xlsx', 'xl/worksheets/sheet1.xml'],
  ['xlsx', 'xl/sharedStrings.xml'],
  ['ods', 'content.xml'],
])('an .%s whose %s stops anywhere is refused', async (bookType, part) => {
  const book = utils.book_new(utils.aoa_to_sheet(LIST));
  const parts = unzipSync(write(book, { type: 'buffer', bookType, bookSST: true }));
  for (const length of range(0, parts[part].length, 29)) {
    const cut = zipSync({ ...parts, [part]: parts[part].subarray(0, length) });
    await expect(gridOf(cut), `at ${length}`).rejects.toMatchObject({ code: 'file_cut_short' });
  }
});

test.each(['xlsx', 'xls', 'ods'])(
  'an .%s keeps its text, numbers, dates and merged cells',
  async (bookType) => {
    const sheet = utils.aoa_to_sheet([
      ['Kitap', 'Yazar', 'ISBN', 'Bitiş tarihi'],
      ['Huzur 😀', 'Tanpınar', 9789753638029, { t: 'n', v: 45356, z: 'yyyy-mm-dd' }],
      ['Beş Şehir'],
    ]);
    sheet['!merges'] = [utils.decode_range('B2:B3')];
    expect(
      (await gridOf(write(utils.book_new(sheet), { type: 'buffer', bookType }))).slice(1),
    ).toEqual([
      ['Huzur 😀', 'Tanpınar', '9789753638029', '2024-03-05'],
      ['Beş Şehir', 'Tanpınar', '', ''],
    ]);
  },
);

test('an .ods needs no styles', async () => {
  const book = utils.book_new(utils.aoa_to_sheet([['Huzur']]));
  const parts = unzipSync(write(book, { type: 'buffer', bookType: 'ods' }));
  expect(await gridOf(zipSync(omit(parts, ['styles.xml'])))).toEqual([['Huzur']]);
});

test('a failed formula in an .ods from Excel is an empty cell', async () => {
  const book = utils.book_new(utils.aoa_to_sheet([[404, 'Huzur']]));
  const parts = mapValues(unzipSync(write(book, { type: 'buffer', bookType: 'ods' })), (bytes) =>
    Buffer.from(bytes).toString().replace('value-type="float"', 'value-type="error"'),
  );
  expect(await gridOf(zipped(parts))).toEqual([['', 'Huzur']]);
});

test.each(['chartsheet', 'macrosheet'])('a %s is left out', async (kind) => {
  const parts = workbookParts({ B: '', A: textRows(LIST) });
  const relations = 'xl/_rels/workbook.xml.rels';
  parts[relations] = parts[relations].replace('/worksheet"', `/${kind}"`);
  const { sheets } = await openFile(zipped({ ...parts, 'xl/0.xml': `<${kind}/>` }));
  expect(sheets.map(({ name }) => name)).toEqual(['A']);
});

test('a link over the whole sheet changes nothing', async () => {
  const parts = workbookParts({ A: textRows(LIST) });
  const link = '<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>';
  const linked = mapValues(parts, (xml) => xml.replace('</worksheet>', `${link}$&`));
  expect(await gridOf(zipped(linked))).toEqual(await gridOf(zipped(parts)));
});

test('parts may be named in capitals and with backslashes', async () => {
  const parts = workbookParts({ A: textRows(LIST) });
  const renamed = mapKeys(parts, (_, name) => name.toUpperCase().replaceAll('/', '\\'));
  expect(await gridOf(zipped(renamed))).toEqual(await gridOf(zipped(parts)));
});

test('a cell merged down belongs to each book beside it, and makes no book twice', async () => {
  const rows = textRows([...LIST, ['', '', '']]);
  const { books, problems } = await preview(
    workbook({ A: rows }, { merged: ['B2:B3', 'C2:C99', 'A4:A5'] }),
  );
  expect(
    books.map(({ details, place }) => [details.title, ...details.authors, place.shelf]),
  ).toEqual([
    ['Huzur', 'Tanpınar', 'Üst'],
    ['Beş Şehir', 'Tanpınar', 'Üst'],
    ['Günlük', 'Oğuz Atay', 'Üst'],
  ]);
  expect(problems).toEqual([]);
});

test('a stray cell in the sheet’s far corner changes nothing', async () => {
  const corner = `<row r="999999">${textCell('XFD999999', 'x')}</row>`;
  expect((await preview(workbook({ A: textRows(LIST) + corner }))).rowCount).toBe(3);
});

test.each([0, 6])('at compression %i, any changed byte is refused or harmless', async (level) => {
  const sound = zipped(workbookParts({ A: textRows(LIST) }), { level });
  const attempts = range('PK34'.length, sound.length).map(async (at) => {
    try {
      return JSON.stringify(await gridOf(sound.with(at, sound[at] ^ (1 << (at % 8)))));
    } catch (error) {
      return error.code;
    }
  });
  const outcomes = await Promise.all(attempts);
  expect(new Set(outcomes)).toEqual(
    new Set([JSON.stringify(await gridOf(sound)), 'file_cut_short']),
  );
});

test.each([
  ['cut short', () => workbook({ A: '' }).subarray(0, 300), 'file_cut_short'],
  ['with broken XML', () => workbook({ A: '<row><c></row>' }), 'file_cut_short'],
  [
    'that repeats one cell a billion times',
    () =>
      zipped({
        mimetype: 'application/vnd.oasis.opendocument.spreadsheet',
        'content.xml':
          '<table:table-row table:number-rows-repeated="1000000"><table:table-cell table:number-columns-repeated="1000" office:value-type="float" office:value="1"/></table:table-row>',
      }),
    'file_too_large',
  ],
  [
    'that lacks a text',
    () => workbook({ A: '<row><c t="s"><v>0</v></c></row>' }),
    'file_cut_short',
  ],
  [
    'with an endless text',
    () => workbook({ A: textRows([['a'.repeat(1.5e6)]]) }),
    'file_cut_short',
  ],
  [
    'that swells a thousandfold',
    () =>
      workbook({
        A: textRows([['a'.repeat(1e5)]])
          .replace(/ r="\w+"/g, '')
          .repeat(50),
      }),
    'file_too_large',
  ],
  [
    'with too many rows and cells',
    () =>
      workbook({
        A: range(1, 80_000)
          .map((row) => `<row><c r="IV${row}"><v>1</v></c></row>`)
          .join(''),
      }),
    'file_too_large',
  ],
])('a workbook %s is refused', async (_, file, code) => {
  await expect(preview(file())).rejects.toMatchObject({ code });
});
