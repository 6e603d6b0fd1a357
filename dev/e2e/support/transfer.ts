import { readFile } from 'node:fs/promises';
import type { FileChooser, Page } from '@playwright/test';

/** Opens the system's file picker from the import screen. */
export async function chooseFile(page: Page): Promise<FileChooser> {
  const opening = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a(nother)? file|dosya seç$/i }).tap();
  return opening;
}

/** Taps a row of the export screen, and gives its file in the form that a picker takes. */
export async function download(
  page: Page,
  row: RegExp,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: row }).tap();
  const file = await downloading;
  const buffer = await readFile(await file.path());
  return { name: file.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}
