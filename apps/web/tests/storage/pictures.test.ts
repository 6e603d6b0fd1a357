import { deleteMe } from '@rafta/types/endpoints/account';
import { uploadCover } from '@rafta/types/endpoints/media';
import { sql } from 'drizzle-orm';
import { range, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';
import { noisyPicture } from '../../../../dev/catalogue/pictures';
import { pushEdits } from '../../../../dev/harness/pushEdits';
import { deleteUnusedCovers } from '../../src/server/modules/media/coverCleanup';
import { migrate } from '../../src/server/platform/db/migrate';
import { MIGRATIONS } from '../../src/server/platform/db/migrations';
import { pictures } from '../../src/server/platform/db/tables/media';
import { DAY } from '../../src/server/platform/services/clock';
import { newEmail, serverForTest } from '../support/useServer';
import { edit } from '../sync/support';

const bytesAt = async (server, coverUrl) =>
  Buffer.from(await (await fetch(server.url + coverUrl)).arrayBuffer());
const statusAt = async (server, { coverUrl }) => (await fetch(server.url + coverUrl)).status;

it('stores a picture once, under an address for each reader, until the last lets it go', async () => {
  const server = await serverForTest();
  const { db } = server.context;
  const [first, second] = [await server.signIn(newEmail()), await server.signIn(newEmail())];
  const body = await noisyPicture();
  const uploads = await Promise.all(range(10).map(() => first.call(uploadCover, { body })));
  const other = await second.call(uploadCover, { body });
  expect(uniq(uploads.map(({ coverUrl }) => coverUrl))).toHaveLength(1);
  expect(other.coverUrl).not.toBe(uploads[0].coverUrl);
  expect(await db.$count(pictures)).toBe(1);

  await first.call(deleteMe);
  expect([await statusAt(server, uploads[0]), await statusAt(server, other)]).toEqual([404, 200]);

  // Each upload gives its book another 30 days to arrive.
  await server.clock.advance(20 * DAY);
  await second.call(uploadCover, { body });
  for (const left of [1, 0]) {
    await server.clock.advance(20 * DAY);
    await deleteUnusedCovers.run(server.context);
    expect(await db.$count(pictures)).toBe(left);
  }
});

it('keeps an uploaded picture that only a wish shows', async () => {
  const server = await serverForTest();
  const reader = await server.signIn(newEmail());
  const { coverUrl } = await reader.call(uploadCover, { body: await noisyPicture() });
  await pushEdits(reader, [edit('wishItem', { title: 'Huzur', url: '', coverUrl })]);

  await server.clock.advance(31 * DAY);
  await deleteUnusedCovers.run(server.context);
  expect(await statusAt(server, { coverUrl })).toBe(200);
});

it('merges the copies that release 0.1 stored, and keeps every address', async () => {
  const server = await serverForTest();
  const { db } = server.context;
  const reader = await server.signIn(newEmail());
  const body = await noisyPicture();
  const jpeg = await bytesAt(server, (await reader.call(uploadCover, { body })).coverUrl);

  for (const table of ['cover_heirs', 'covers', 'pictures', 'shelf_photos']) {
    await db.execute(sql`drop table ${sql.identifier(table)}`);
  }
  await db.execute(sql`delete from migrations where name like 'media-%'`);
  await migrate(
    db,
    MIGRATIONS.filter(({ name }) => name === 'media-1' || !name.startsWith('media-')),
  );
  const ids = ['a', 'b', 'c'].map((letter) => letter.repeat(22));
  for (const id of ids) {
    await db.execute(sql`insert into covers (id, reader_id, color, jpeg)
      values (${id}, ${reader.user.id}, '#808080', ${jpeg})`);
  }
  await migrate(db, MIGRATIONS);

  const addresses = ids.map((id) => `${uploadCover.path}/${id}`);
  for (const address of addresses) expect((await bytesAt(server, address)).equals(jpeg)).toBe(true);
  expect(addresses).toContain((await reader.call(uploadCover, { body })).coverUrl);
  expect(await db.$count(pictures)).toBe(1);
});
