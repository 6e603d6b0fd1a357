import { openWindows } from '@rafta/logic/librarian';
import { fold } from '@rafta/logic/text';
import * as endpoints from '@rafta/types/endpoints/account';
import { eq } from 'drizzle-orm';
import { faultOf } from '../../platform/db/faults';
import { readers } from '../../platform/db/tables/account';
import { recordWithdrawal } from '../../platform/db/withdrawals';
import { handle } from '../../platform/http/handle';
import { HttpError } from '../../platform/http/HttpError';
import { knownTimeZone, lockReader, userOf } from './readers';

export const getMe = handle(endpoints.getMe, ({ context, reader }) =>
  userOf(reader, context.clock),
);

export const updateMe = handle(endpoints.updateMe, async ({ context, reader, body }) => {
  if (Object.keys(body).length === 0) return userOf(reader, context.clock);
  if (body.timeZone && !knownTimeZone(body.timeZone)) {
    throw new HttpError('invalid_request', 'body.timeZone: expected a zone like Europe/Istanbul');
  }

  const updated = await context.db
    .transaction(async (tx) => {
      if (body.nickname) {
        await lockReader(tx, reader.id);
        for (const { onNicknameChange } of context.modules) {
          await onNicknameChange?.(tx, reader.id, body.nickname, context);
        }
      }
      const [row] = await tx
        .update(readers)
        .set({
          ...body,
          nicknameKey: body.nickname && fold(body.nickname),
          quotaWindows: body.timeZone ? openWindows(reader, context.clock.now()) : undefined,
        })
        .where(eq(readers.id, reader.id))
        .returning();
      if (reader.acceptsRequests && body.acceptsRequests === false)
        recordWithdrawal(tx, 'followRequests', reader.id);
      return row;
    })
    .catch((error: unknown) => {
      if (faultOf(error) !== 'duplicate') throw error;
      throw new HttpError('nickname_taken', 'Another reader has this nickname.');
    });
  if (!updated) throw new HttpError('unauthorized', 'This account has been deleted.');
  return userOf(updated, context.clock);
});
