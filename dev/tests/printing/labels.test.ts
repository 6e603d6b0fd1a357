import { readFileSync } from 'node:fs';
import { derivedId } from '@rafta/logic/ids';
import { labelledShelfId, labelLink } from '@rafta/logic/moving';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { pdfText, printFontFiles, renderPdfPage } from '../../formats/renderPdf';
import { HERMES_MISSING, runOnHermes } from '../../hermes/runOnHermes';
import { fromRoot } from '../../paths';
import labelWork from './labelWork';

/** The first run on Hermes compiles the PDF library with Babel. */
const TIMEOUT_MS = 300_000;

const wasmBinary = readFileSync(
  fromRoot('dev/node_modules/zxing-wasm/dist/reader/zxing_reader.wasm'),
);
prepareZXingModule({ overrides: { wasmBinary } });

const WORDS = [
  ['Çğıöşü ĞİÖŞÜ', 'Işıklı köşe, İğneada'],
  ['Çok uzun bir ad '.repeat(5), 'Ş'.repeat(80)],
  ['Şiir'.normalize('NFD'), 'كتاب 📚'],
  ['', ''],
];
const ids = Array.from({ length: 15 }, (_, nth) => derivedId('shelf', String(nth)));
const labels = ids.map((id, nth) => {
  const [name, detail] = WORDS[nth] ?? [`Koli ${nth}`, ''];
  return { link: labelLink(id), name, detail };
});
const fontFiles = printFontFiles();

test.for(['Node', 'Hermes'])(
  'a sheet made on %s keeps Turkish letters, and a picture of it gives every label back',
  { timeout: TIMEOUT_MS },
  async (engine, { skip }) => {
    skip(engine === 'Hermes' && HERMES_MISSING !== null, HERMES_MISSING);
    const pdf = new Uint8Array(
      await (engine === 'Node'
        ? labelWork(labels, ...fontFiles)
        : runOnHermes(new URL('labelWork.ts', import.meta.url), labels, ...fontFiles)),
    );
    const scan = async (page) => {
      const codes = await readBarcodes(renderPdfPage(pdf, page), { formats: ['QRCode'] });
      return new Set(codes.map(({ text }) => labelledShelfId(text)));
    };
    expect(await scan(1)).toEqual(new Set(ids.slice(0, 14)));
    expect(await scan(2)).toEqual(new Set(ids.slice(14)));

    const text = pdfText(pdf);
    for (const words of [...WORDS[0], 'Şiir', '???? ?', 'ŞŞ…', 'Koli 14']) {
      expect(text).toContain(words);
    }
  },
);
