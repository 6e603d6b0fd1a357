import { CFB, read, type WorkBook } from '@e965/xlsx';
import { attempt } from 'es-toolkit';
import { encodeText } from '../../files';
import { refuseDamaged } from './xml';

/** Null if SheetJS cannot read it. */
export const parseWorkbook = (bytes: Uint8Array): WorkBook | null =>
  attempt(() =>
    read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    }),
  )[1];

/** SheetJS checks neither sizes nor checksums, so it gets an uncompressed zip of verified parts. */
export function parseParts(parts: Readonly<Record<string, string>>): WorkBook {
  const zip: unknown = CFB.utils.cfb_new();
  for (const [path, xml] of Object.entries(parts)) {
    CFB.utils.cfb_add(zip, path, encodeText(xml), { unsafe: true });
  }
  const bytes = new Uint8Array(CFB.write(zip, { fileType: 'zip', type: 'buffer' }));
  const workbook = parseWorkbook(bytes) ?? refuseDamaged();
  // SheetJS leaves out a sheet that it cannot parse.
  return workbook.SheetNames.every((name) => workbook.Sheets[name]) ? workbook : refuseDamaged();
}
