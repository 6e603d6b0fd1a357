import { fold } from '@rafta/logic/text';
import { updateMe } from '@rafta/types/endpoints/account';
import { listReaders } from '@rafta/types/endpoints/community';
import { sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { INDEX_ALL_NICKNAMES } from '../../src/server/platform/db/migrations/community';
import { nicknameEndings } from '../../src/server/platform/db/tables/community';
import { serverForTest } from '../support/useServer';
import { newModerator, newReader } from './support';

async function found({ call }, q, cursor?) {
  const { readers, next } = await call(listReaders, { query: { q, cursor } });
  const rest = next ? await found({ call }, q, next) : [];
  return [...readers.map(({ nickname }) => nickname), ...rest];
}

const texts = (minLength, maxLength, numRuns) => {
  const unit = fc.constantFrom(...'iiiIİıIİıŞs_ø7');
  return fc.sample(fc.string({ unit, minLength, maxLength }), { seed: 6, numRuns });
};

it('finds exactly the nicknames that hold the text, first those that begin with it', async () => {
  const server = await serverForTest();
  const asker = await newReader(server);
  const nicknames = uniqBy(texts(15, 20, 70), fold);
  for (const nickname of nicknames) await newReader(server, nickname);

  async function expectExact() {
    for (const q of ['', 'İ', '7', 'yok', ...texts(1, 6, 15)]) {
      const holding = nicknames.filter((nickname) => fold(nickname).includes(fold(q)));
      const listed = await found(asker, q);
      const beginning = holding.map(fold).filter((key) => key.startsWith(fold(q)));
      expect(listed.slice(0, beginning.length).map(fold), q).toEqual(beginning.sort());
      expect(listed.sort(), q).toEqual(holding.sort());
    }
  }
  await expectExact();
  await server.context.db.delete(nicknameEndings);
  await server.context.db.execute(sql.raw(INDEX_ALL_NICKNAMES));
  await expectExact();
});

it('follows a nickname that its reader changes, or a moderator hides', async () => {
  const server = await serverForTest();
  const [moderator, reader] = [await newModerator(server), await newReader(server, 'Sahaf')];
  await reader.call(updateMe, { body: { nickname: 'Ayraç' } });
  expect(await found(moderator, 'aha')).toEqual([]);
  expect(await found(moderator, 'yrac')).toEqual(['Ayraç']);

  const content = { kind: 'reader', id: reader.id, name: 'Ayraç' };
  await moderator.decide({ action: 'hide', content });
  expect(await found(moderator, 'yrac')).toEqual([]);
  expect(await found(moderator, 'okur-')).toHaveLength(1);
});
