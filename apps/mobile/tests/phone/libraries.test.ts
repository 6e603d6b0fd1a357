import './nativeModules';
import './hermes';

globalThis.__DEV__ = false;

// React Native's own, which do less than Node's. Its Blob and Response take no bytes or streams.
Object.assign(
  globalThis,
  require(
    require.resolve('abort-controller/dist/abort-controller', {
      paths: [require('node:path').dirname(require.resolve('react-native/package.json'))],
    }),
  ),
  { Blob: undefined, Response: undefined },
);

require('@/device/polyfills');
const { createZipWriter, ZipFile } = require('@rafta/formats/files');
// The app reaches it through `import()`, which Jest cannot run.
const {
  readWorkbook,
} = require('../../../../packages/formats/src/importing/workbook/readWorkbook');

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

const relation = (type, target) =>
  `<Relationships xmlns="${PACKAGE}/relationships"><Relationship Id="rId1" Type="${RELATIONS}/${type}" Target="${target}"/></Relationships>`;
const row = (cells, index) =>
  `<row r="${index + 1}">${cells.map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`).join('')}</row>`;

const streamOf = (text) =>
  new ReadableStream({
    start(controller) {
      controller.enqueue(new TextEncoder().encode(text));
      controller.close();
    },
  });

test('a workbook is zipped and read again with only what a phone has', async () => {
  const grid = [
    ['Title', 'Author'],
    ...Array.from({ length: 1000 }, (_, index) => [`İnce Memed ${index}`, 'Yaşar Kemal']),
  ];
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types"><Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/></Types>`,
    '_rels/.rels': relation('officeDocument', 'xl/workbook.xml'),
    'xl/_rels/workbook.xml.rels': relation('worksheet', 'worksheets/sheet1.xml'),
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets><sheet name="Kitaplık" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/worksheets/sheet1.xml': `<worksheet xmlns="${MAIN}"><sheetData>${grid.map(row).join('')}</sheetData></worksheet>`,
  };
  const zip = createZipWriter();
  for (const [name, xml] of Object.entries(parts)) await zip.add(name, streamOf(xml));
  const bytes = await zip.close();
  expect(bytes.length).toBeLessThan(Object.values(parts).join('').length / 5);

  const sheets = await readWorkbook(await ZipFile.open(bytes));
  expect(sheets).toMatchObject([{ name: 'Kitaplık', table: { grid } }]);
});
