import * as endpoints from '@rafta/types/endpoints/account';
import { findOrCreateReader } from '../account/readers';
import { handle } from '../../platform/http/handle';
import { HttpError } from '../../platform/http/HttpError';
import { preferredLanguage } from '../../platform/http/language';
import { mailCode, redeemCode } from './codes';
import { attachIdentity } from './identities';
import { limitCodes, limitGuesses, refundCode } from './limits';
import { closeOtherSessions, closeSession, signInAs } from './sessions';
import { consumeTicket } from './tickets';

export const requestCode = handle(endpoints.requestCode, async (call) => {
  const { email, purpose, language = preferredLanguage(call.request.headers) } = call.body;
  await limitCodes(call, email);
  await mailCode(call.context, email, language, purpose).catch(async (error: unknown) => {
    if (error instanceof HttpError && error.code === 'mail_unavailable')
      await refundCode(call, email);
    throw error;
  });
});

export const verifyCode = handle(endpoints.verifyCode, async (call) => {
  const { context, body } = call;
  await limitGuesses(call);
  return redeemCode(context, body, async (tx) => {
    const reader = await findOrCreateReader(tx, context.clock, body);
    if (body.ticket) {
      const waiting = await consumeTicket(tx, context.clock, ['link', body.ticket, body.email]);
      if (waiting?.identity) await attachIdentity(tx, reader.id, waiting.identity);
    }
    return signInAs(tx, context.clock, reader);
  });
});

export const signOutOthers = handle(endpoints.signOutOthers, async ({ context, session }) => ({
  signedOut: await context.db.transaction((tx) => closeOtherSessions(tx, session)),
}));

export const signOut = handle(endpoints.signOut, ({ context, session }) =>
  context.db.transaction((tx) => closeSession(tx, session.id)),
);
