// Keeps what this release stores, as fixtures that every later one must open.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ArchiveWriter } from '@rafta/formats/archive';
import { newId } from '@rafta/logic/ids';
import { WRITABLE_ENTITIES, type Edit } from '@rafta/types';
import { uploadCover } from '@rafta/types/endpoints/media';
import { tablesOf } from '@rafta/web/server/platform/db/migrate';
import { writeBackup } from '@rafta/web/server/modules/backup/writeBackup';
import { MIGRATIONS } from '@rafta/web/server/platform/db/migrations/index';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import manifest from '../../package.json';
import { pushEdits } from '../harness/pushEdits';
import { SimulatedDevice } from '../harness/simulatedDevice';
import { startServer } from '../harness/startServer';
import { fromRoot } from '../paths';
import { fillServer } from './fillServer';
import { idOf, ONE_OF_EACH } from './library';

const EMAIL = 'okur@example.org';
const folder = fromRoot('apps/web/tests/operation/fixtures', manifest.version);
const keep = (name: string, content: Uint8Array | object): Promise<void> =>
  writeFile(
    join(folder, name),
    content instanceof Uint8Array ? content : `${JSON.stringify(content, null, 2)}\n`,
  );

const rowsOn = ({ library }: SimulatedDevice): object =>
  Object.fromEntries(WRITABLE_ENTITIES.map((entity) => [entity, library.rows(entity)]));
const noteOn = (bookId: string, text: string): Edit[] => [
  { entity: 'note', entityId: newId(), set: { bookId, text } },
];

const server = await startServer();
try {
  const reader = await server.signIn(EMAIL, 'okur');
  const cover = await sharp(fromRoot('apps/mobile/assets/mark.svg')).resize(64).jpeg().toBuffer();
  const { coverUrl, coverColor } = await reader.call(uploadCover, { body: cover });
  const gone = { entity: 'book', entityId: newId() } as const;
  const device = await new SimulatedDevice(reader.call).start();
  await device.save([...ONE_OF_EACH, { ...gone, set: { title: 'Mahur Beste' } }]);
  await device.save([{ entity: 'book', entityId: idOf('book'), set: { coverUrl, coverColor } }]);
  await device.sync();

  // The device ends with one refused change and one that waits.
  await pushEdits(reader, [{ ...gone, delete: true }]);
  await device.save(noteOn(gone.entityId, 'Silinen kitaba not.'));
  await device.sync();
  const synced = rowsOn(device);
  await device.save(noteOn(idOf('book'), 'Çevrimdışı yazıldı.'));
  await fillServer(server, reader);

  const { db, settings } = server.context;
  const writtenAt = new Date().toISOString();
  const archive = new ArchiveWriter();
  await archive.addRecords(device.library, writtenAt);
  await archive.addCover(idOf('book'), cover);
  const copy = join(settings.RAFTA_DATA_DIR, 'copy.db');
  await db.execute(sql`vacuum into ${copy}`);
  const tables: Record<string, number> = {};
  for (const table of tablesOf(MIGRATIONS)) tables[table] = await db.$count(sql.raw(table));

  await mkdir(folder, { recursive: true });
  await writeBackup(server.context, join(folder, 'backup.jsonl.gz'));
  await keep('rafta.db.gz', gzipSync(await readFile(copy)));
  await keep('device.json', Object.fromEntries(device.storage.values));
  await keep('archive.zip', await archive.finish());
  await keep('expected.json', { email: EMAIL, writtenAt, tables, synced, shown: rowsOn(device) });
  console.log(`Wrote ${folder}`);
} finally {
  await server.close();
}
