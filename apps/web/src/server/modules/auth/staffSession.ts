import * as endpoints from '@rafta/types/endpoints/moderation';
import { eq } from 'drizzle-orm';
import { redeemCode } from './codes';
import { limitGuesses } from './limits';
import { closeSession, openSession } from './sessions';
import { readers } from '../../platform/db/tables/account';
import { handle } from '../../platform/http/handle';
import { HttpError } from '../../platform/http/HttpError';
import { requireSameOrigin, staffCookie } from '../../platform/http/access';

export const staffSignIn = handle(endpoints.staffSignIn, async (call) => {
  const { context, request, body } = call;
  requireSameOrigin(request.headers);
  await limitGuesses(call);
  // The code is checked first, so only an inbox's owner learns whether it is a moderator's.
  const token = await redeemCode(context, body, async (tx) => {
    const [reader] = await tx.select().from(readers).where(eq(readers.email, body.email));
    if (!reader?.isStaff) throw new HttpError('forbidden', 'This account is not a moderator’s.');
    return openSession(tx, context.clock, reader.id);
  });
  return staffCookie(request, token);
});

export const staffSignOut = handle(
  endpoints.staffSignOut,
  async ({ context, session, request }) => {
    await context.db.transaction((tx) => closeSession(tx, session.id));
    return staffCookie(request);
  },
);
