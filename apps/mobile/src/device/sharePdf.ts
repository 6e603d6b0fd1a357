import type * as Printing from '@rafta/formats/printing';
import { i18n } from '@/i18n';
import { shareFile } from './files';
import { readFontFiles } from './fontFiles';

/** Hands a PDF to the share sheet, which can print it. The PDF library is loaded only now. */
export async function sharePdf(
  title: string,
  write: (printing: typeof Printing, options: Printing.PrintOptions) => Promise<Uint8Array>,
): Promise<void> {
  const [printing, fontFiles] = await Promise.all([
    import('@rafta/formats/printing'),
    readFontFiles(),
  ]);
  const bytes = await write(printing, { title, language: i18n.language, fontFiles });
  await shareFile({ name: `${title}.pdf`, type: 'application/pdf', bytes });
}
