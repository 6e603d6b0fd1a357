import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newId } from '@rafta/logic/ids';
import { updateMe } from '@rafta/types/endpoints/account';
import { createCircle, joinCircle, share } from '@rafta/types/endpoints/circles';
import { block, follow } from '@rafta/types/endpoints/community';
import { createInvitation } from '@rafta/types/endpoints/household';
import { askLibrarian } from '@rafta/types/endpoints/librarian';
import { decide, fileReport } from '@rafta/types/endpoints/moderation';
import { registerPush } from '@rafta/types/endpoints/notices';
import { recordPurchase } from '@rafta/types/endpoints/purchases';
import { loadCatalogue } from '@rafta/web/server/modules/catalogue/load/loadCatalogue';
import { identities } from '@rafta/web/server/platform/db/tables/account';
import { JOBS } from '@rafta/web/server/host/modules';
import { runDueJobs } from '@rafta/web/server/platform/jobs/scheduler';
import { setStaffRole } from '@rafta/web/server/modules/people/moderation/staffRole';
import { noop } from 'es-toolkit';
import type { SignedInReader } from '../harness/client';
import { moveIn } from '../harness/household';
import { pushEdits } from '../harness/pushEdits';
import type { TestServer } from '../harness/startServer';
import { idOf } from './library';

async function lendInCircle(lender: SignedInReader, borrower: SignedInReader): Promise<void> {
  const circle = await lender.call(createCircle, { body: { name: 'Komşular' } });
  await borrower.call(joinCircle, { body: { code: circle.inviteCode ?? '' } });
  const [circleId, bookId] = [circle.id, idOf('book')];
  const to = { circleId, borrowerName: 'okur', borrowerUserId: borrower.user.id };
  await pushEdits(lender, [
    { entity: 'book', entityId: bookId, set: { title: 'Çalıkuşu' } },
    { entity: 'loan', entityId: idOf('loan'), set: { bookId, lentAt: '2026-03-01', ...to } },
  ]);
  await lender.call(share, { params: { circleId, kind: 'book', itemId: bookId } });
}

/** One book is shared, and one was until its owner hid it. */
async function fillHousehold(server: TestServer): Promise<void> {
  const host = await server.signIn('ev@example.org', 'ev sahibi');
  await moveIn(host, await server.signIn('es@example.org', 'ev arkadaşı'));
  const diary = { entity: 'book', entityId: newId() } as const;
  await pushEdits(host, [
    { entity: 'book', entityId: newId(), set: { title: 'Yaban' } },
    { ...diary, set: { title: 'Günlük' } },
  ]);
  await pushEdits(host, [{ ...diary, set: { onlyMe: true } }]);
  await host.call(createInvitation);
}

/** Gives the server all that it keeps beside a reader's library, and leaves that library alone. */
export async function fillServer(server: TestServer, reader: SignedInReader): Promise<void> {
  const { context } = server;
  const friend = await server.signIn('komsu@example.org', 'komşu');
  const readerId = (await server.signIn('reklam@example.org', 'ucuz kitap')).user.id;
  await lendInCircle(friend, reader);
  await fillHousehold(server);
  await friend.call(updateMe, { body: { acceptsRequests: true } });
  await reader.call(follow, { params: { readerId: friend.user.id } });
  const subject = { kind: 'reader', id: readerId } as const;
  await reader.call(fileReport, { body: { subject, reason: 'spam' } });
  await reader.call(block, { params: { readerId } });
  await setStaffRole(context, 'komsu@example.org', true);
  const content = { kind: 'author', name: 'Ucuz Kitap' } as const;
  await friend.call(decide, { body: { decision: { action: 'hide', content } } });
  await friend.call(decide, { body: { decision: { action: 'suspend', readerId } } });

  const book = { title: 'Huzur', page: 40 };
  await reader.call(askLibrarian, { body: { kind: 'summary', consent: true, book } });
  await reader.call(recordPurchase, { body: { receipt: 'local:yearly:paid:kept' } });
  await reader.call(registerPush, { body: { token: 'a-phone', language: 'tr' } });
  await context.db
    .insert(identities)
    .values({ provider: 'google', subject: '1001', readerId: reader.user.id });

  const editions = join(context.settings.RAFTA_DATA_DIR, 'editions.csv');
  await writeFile(editions, 'Title,Authors\nBeş Şehir,Ahmet Hamdi Tanpınar\n');
  await loadCatalogue(context.db, [editions], noop);
  await runDueJobs(context, JOBS);
}
