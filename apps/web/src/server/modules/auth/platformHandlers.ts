import { randomUUID } from 'node:crypto';
import * as endpoints from '@rafta/types/endpoints/platformSignIn';
import { pick } from 'es-toolkit';
import { findOrCreateReader } from '../account/readers';
import type { Identity } from '../../platform/db/tables/account';
import { handle } from '../../platform/http/handle';
import { obtainAppleGrant } from './appleGrants';
import { attachIdentity, readerWith } from './identities';
import { acceptIdToken, hashOfNonce, vouchesForEmail } from './idTokens';
import { limitGuesses } from './limits';
import { configuredProviders } from './providers';
import { signInAs } from './sessions';
import { fileTicket } from './tickets';

export const listProviders = handle(endpoints.listProviders, ({ context }) => ({
  providers: configuredProviders(context.settings).map((trusted) =>
    pick(trusted, ['provider', 'clientIds', 'authorizeUrl']),
  ),
}));

export const issueNonce = handle(endpoints.issueNonce, async (call) => {
  await limitGuesses(call);
  const nonce = randomUUID();
  await fileTicket(call.context.db, call.context.clock, ['nonce', nonce]);
  return { nonce, hash: hashOfNonce(nonce) };
});

export const signInWithPlatform = handle(endpoints.signInWithPlatform, async (call) => {
  const { context, body } = call;
  const { db, clock } = context;
  const { provider, timeZone } = body;
  await limitGuesses(call);
  const claims = await acceptIdToken(context, body);
  const { email = null } = claims;
  const identity: Identity = { provider, subject: claims.sub };
  if (provider === 'apple') {
    identity.appleGrant = await obtainAppleGrant(context, claims.aud, body);
  }

  return db.transaction(async (tx) => {
    const known = await readerWith(tx, identity);
    // Asked whether or not the address has an account, so that the reply does not show which.
    if (!known && email && !vouchesForEmail(provider, claims)) {
      const ticket = randomUUID();
      await fileTicket(tx, clock, ['link', ticket, email], identity);
      return { ticket, email };
    }
    const reader = known ?? (await findOrCreateReader(tx, clock, { email, timeZone }));
    await attachIdentity(tx, reader.id, identity);
    return signInAs(tx, clock, reader);
  });
});
