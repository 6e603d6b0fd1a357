import type * as Printing from '@rafta/formats/printing';
import { i18n } from '@/i18n';
import { shareFile } from './files';
import { readFontFiles } from './fontFiles';

type WritePdf = (printing: typeof Printing, options: Printing.PrintOptions) => Promise<Uint8Array>;

/** The PDF library is loaded only now. */
export async function makePdf(title: string, write: WritePdf): Promise<Uint8Array> {
  const [printing, fontFiles] = await Promise.all([
    import('@rafta/formats/printing'),
    readFontFiles(),
  ]);
  return write(printing, { title, language: i18n.language, fontFiles });
}

/** Hands a PDF to the share sheet, which can print it. */
export async function sharePdf(title: string, write: WritePdf): Promise<void> {
  const bytes = await makePdf(title, write);
  await shareFile({ name: `${title}.pdf`, type: 'application/pdf', bytes });
}
