import { LIMITS, SERVER_FIELDS, type FieldValues } from '@rafta/types';
import { Uint8ArrayReader } from '@zip.js/zip.js';
import { omit } from 'es-toolkit';
import { createZipWriter, encodeText, MAX_ZIP_ENTRIES, type OnStep } from '../files';
import type { Library } from '@rafta/logic/sync';
import { ARCHIVE_LIMITS, FORMAT_NAME, FORMAT_VERSION, MANIFEST, type Manifest } from './format';
import { ownRecords, type OwnRecords } from './ownRecords';

/** Keeps an entry within its size limit, even at three bytes a character plus the largest record. */
const CHARACTERS_PER_ENTRY = 150_000;
/** The two headers that a zip spends on each entry, with room to spare. */
const ENTRY_OVERHEAD = 256;

/** These mean nothing in another account. */
const HOUSEHOLD_FIELDS = [...SERVER_FIELDS, 'ownerId', 'twinClaim'];

/** Writes a library's archive: records first, then any covers, then `finish`. */
export class ArchiveWriter {
  private readonly zip = createZipWriter();
  private size = 0;
  private entries = 0;

  /** Gives the rows that it wrote. */
  async addRecords(library: Library, exportedAt: string, onStep?: OnStep): Promise<OwnRecords> {
    // Taken in one go, since a sync may change the library between two steps.
    const records = ownRecords(library);
    const tables = [...records];
    const counts = Object.fromEntries(tables.map(([entity, rows]) => [entity, rows.length]));
    const manifest: Manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, exportedAt, counts };
    await this.addText(MANIFEST, JSON.stringify(manifest, null, 2));

    for (const [entity, rows] of tables) {
      for (let next = 0, part = 1; next < rows.length; part++) {
        let json = '';
        while (next < rows.length && json.length < CHARACTERS_PER_ENTRY) {
          json += `${json ? ',' : '['}\n${JSON.stringify(omit<FieldValues, string>(rows[next++] ?? {}, HOUSEHOLD_FIELDS))}`;
        }
        await this.addText(`records/${entity}/${part}.json`, `${json}\n]\n`);
        await onStep?.();
      }
    }
    return records;
  }

  /** False, and nothing added, if the archive would then be too large to restore. */
  async addCover(id: string, bytes: Uint8Array): Promise<boolean> {
    const sizeAfter = this.size + bytes.length + (this.entries + 1) * ENTRY_OVERHEAD;
    const fits =
      bytes.length <= LIMITS.imageBytes &&
      sizeAfter <= ARCHIVE_LIMITS.fileBytes &&
      this.entries < MAX_ZIP_ENTRIES;
    if (!fits) return false;
    this.entries += 1;
    this.size += bytes.length;
    await this.zip.add(`covers/${id}.jpg`, new Uint8ArrayReader(bytes), { level: 0 });
    return true;
  }

  finish(): Promise<Uint8Array> {
    return this.zip.close();
  }

  private async addText(name: string, text: string): Promise<void> {
    const { compressedSize } = await this.zip.add(name, new Uint8ArrayReader(encodeText(text)));
    this.entries += 1;
    this.size += compressedSize;
  }
}
