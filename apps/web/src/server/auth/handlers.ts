import * as endpoints from '@rafta/types/endpoints/account';
import { findOrCreateReader, userOf } from '../account/readers';
import { knownTimeZone } from '../account/timeZone';
import { handle } from '../http/handle';
import { preferredLanguage } from '../http/language';
import { mailCode, redeemCode } from './codes';
import { limitCodes, limitGuesses } from './limits';
import { closeSession, openSession } from './sessions';

export const requestCode = handle(endpoints.requestCode, async (call) => {
  const { email, language = preferredLanguage(call.request.headers) } = call.body;
  await limitCodes(call, email);
  await mailCode(call.context, email, language);
});

export const verifyCode = handle(endpoints.verifyCode, async (call) => {
  const { context, body } = call;
  await limitGuesses(call);
  // A phone that reports a zone unknown here must still be able to sign in.
  const timeZone = knownTimeZone(body.timeZone) ?? 'UTC';
  return redeemCode(context, body, async (tx) => {
    const reader = await findOrCreateReader(tx, context.clock, { email: body.email, timeZone });
    return {
      token: await openSession(tx, context.clock, reader.id),
      user: userOf(reader, context.clock),
    };
  });
});

export const signOut = handle(endpoints.signOut, ({ context, session }) =>
  closeSession(context.db, session.id),
);
