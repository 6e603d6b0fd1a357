import { ENTITIES, LIMITS } from '@rafta/types';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { encodeText, joinBytes, MOST_ZIP_ENTRIES, type Steps } from '../files';
import type { Library } from '@rafta/logic/sync';
import { ARCHIVE_LIMITS, FORMAT_NAME, FORMAT_VERSION, MANIFEST, type Manifest } from './format';

/** At three bytes a character, and one longest record over, an entry stays within its limit. */
const ENTRY_CHARACTERS = 150_000;
/** The two headers that a zip spends on each entry, with room to spare. */
const ENTRY_OVERHEAD = 256;

/** Writes a library's archive: records first, then any covers, then `finish`. */
export class ArchiveWriter {
  private readonly chunks: Uint8Array[] = [];
  private size = 0;
  private entries = 0;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
    this.size += chunk.length;
  });

  *addRecords(library: Library, exportedAt: string): Steps<void> {
    // Taken in one go, since a sync may change the library between two steps.
    const tables = ENTITIES.map((entity) => [entity, library.rows(entity)] as const);
    const counts = Object.fromEntries(tables.map(([entity, rows]) => [entity, rows.length]));
    const manifest: Manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, exportedAt, counts };
    this.add(new ZipDeflate(MANIFEST), encodeText(JSON.stringify(manifest, null, 2)));

    for (const [entity, rows] of tables) {
      for (let next = 0, part = 1; next < rows.length; part++) {
        let json = '';
        while (next < rows.length && json.length < ENTRY_CHARACTERS) {
          json += `${json ? ',' : '['}\n${JSON.stringify(rows[next++])}`;
        }
        const name = `records/${entity}/${part}.json`;
        this.add(new ZipDeflate(name, { level: 1 }), encodeText(`${json}\n]\n`));
        yield;
      }
    }
  }

  /** False, and nothing added, if the archive would then be too large to restore. */
  addCover(bookId: string, bytes: Uint8Array): boolean {
    const sizeAfter = this.size + bytes.length + (this.entries + 1) * ENTRY_OVERHEAD;
    const fits =
      bytes.length <= LIMITS.imageBytes &&
      sizeAfter <= ARCHIVE_LIMITS.fileBytes &&
      this.entries < MOST_ZIP_ENTRIES;
    if (fits) this.add(new ZipPassThrough(`covers/${bookId}.jpg`), bytes);
    return fits;
  }

  finish(): Uint8Array {
    this.zip.end();
    return joinBytes(this.chunks.splice(0));
  }

  private add(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    this.entries += 1;
    this.zip.add(entry);
    entry.push(bytes, true);
  }
}
