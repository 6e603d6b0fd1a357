import { isMine } from '@rafta/logic/plans';
import { isLive } from '@rafta/sync';
import * as endpoints from '@rafta/types/endpoints/circles';
import { and, eq } from 'drizzle-orm';
import { shares } from '../../../platform/db/tables/circles';
import { recordWithdrawal } from '../../../platform/db/withdrawals';
import { handle, type Call } from '../../../platform/http/handle';
import { HttpError } from '../../../platform/http/HttpError';
import { lockLibrary } from '../../sync/storeWrite';
import { findChildren, findRecords } from '../../sync/storedRecords';
import { withinCircle } from './handlers';
import { reindexBooks } from './sharedBookIndex';
import { hasTooManyShares } from './shareLimit';

const setShared = (call: Call<typeof endpoints.share>, shared: boolean): Promise<void> =>
  withinCircle(call, async (tx) => {
    const { circleId, kind, itemId } = call.params;
    const ownerId = call.reader.id;
    await lockLibrary(tx, ownerId);
    const item = await findRecords(tx, ownerId, kind, [itemId]);
    const withCircle = and(eq(shares.ownerId, ownerId), eq(shares.circleId, circleId));

    if (shared) {
      if (!item.some((record) => isLive(record) && isMine(record.fields))) {
        throw new HttpError('not_found', `You have no such ${kind}.`);
      }
      await tx.insert(shares).values({ ownerId, circleId, kind, itemId }).onConflictDoNothing();
      if (await hasTooManyShares(tx, ownerId, circleId)) throw new HttpError('too_many_shares');
    } else {
      const ended = await tx
        .delete(shares)
        .where(and(withCircle, eq(shares.kind, kind), eq(shares.itemId, itemId)))
        .returning();
      if (ended.length > 0) recordWithdrawal(tx, 'share', ownerId, circleId, itemId);
    }
    const books = kind === 'book' ? item : await findChildren(tx, ownerId, [itemId], 'book');
    await reindexBooks(tx, ownerId, books);
  });

export const share = handle(endpoints.share, (call) => setShared(call, true));

export const unshare = handle(endpoints.unshare, (call) => setShared(call, false));
