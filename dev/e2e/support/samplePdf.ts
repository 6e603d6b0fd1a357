import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import type { Locator } from '@playwright/test';

const PARAGRAPH =
  'The ferry left at seven, and the gulls went with it as far as the lighthouse. She opened the ' +
  'book at the ticket that kept her place, and read while the tea went cold in its glass. ';

/** Each page begins with the words "Leaf" and its number. */
export async function samplePdf(pages: number, userPassword?: string): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.TimesRoman);
  const body = PARAGRAPH.repeat(9).replace(/(.{1,62}) /g, '$1\n');
  for (let number = 1; number <= pages; number += 1) {
    const page = pdf.addPage([420, 640]);
    page.drawText(`Leaf ${number}.`, { x: 40, y: 580, size: 20, font });
    page.drawText(body, { x: 40, y: 545, size: 13, lineHeight: 19, font });
  }
  if (userPassword) pdf.encrypt({ userPassword });
  return Buffer.from(await pdf.save());
}

/** Presses a control that asks for a file, and answers with these bytes. */
export async function giveFile(
  control: Locator,
  name: string,
  buffer: Buffer,
  mimeType = 'application/pdf',
) {
  const asked = control.page().waitForEvent('filechooser');
  await control.click();
  await (await asked).setFiles({ name, mimeType, buffer });
}
