import { randomUUID } from 'node:crypto';
import * as endpoints from '@rafta/types/endpoints/platformSignIn';
import { PLATFORM_RETURN } from '@rafta/types/endpoints/platformSignIn';
import { pick } from 'es-toolkit';
import type { Identity } from '../../platform/db/tables/account';
import { readBytes } from '../../platform/http/body';
import { handle, route } from '../../platform/http/handle';
import { currentScope } from '../../platform/http/scope';
import { findOrCreateReader } from '../account/readers';
import { obtainAppleGrant } from './appleGrants';
import { attachIdentity, findReaderByIdentity } from './identities';
import { acceptIdToken, hashOfNonce, vouchesForEmail } from './idTokens';
import { limitGuesses } from './limits';
import { configuredProviders } from './providers';
import { signInAs } from './sessions';
import { saveTicket } from './tickets';

export const listProviders = handle(endpoints.listProviders, ({ context }) => ({
  providers: configuredProviders(context.settings).map((trusted) =>
    pick(trusted, ['provider', 'clientIds', 'authorizeUrl']),
  ),
}));

export const issueNonce = handle(endpoints.issueNonce, async (call) => {
  await limitGuesses(call);
  const nonce = randomUUID();
  await saveTicket(call.context.db, call.context.clock, ['nonce', nonce]);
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
    const known = await findReaderByIdentity(tx, identity);
    // Asked whether or not the address has an account, so that the reply does not show which.
    if (!known && email && !vouchesForEmail(provider, claims)) {
      const ticket = randomUUID();
      await saveTicket(tx, clock, ['link', ticket, email], identity);
      return { ticket, email };
    }
    const reader = known ?? (await findOrCreateReader(tx, clock, { email, timeZone }));
    await attachIdentity(tx, reader.id, identity);
    return signInAs(tx, clock, reader);
  });
});

const MAX_FORM_BYTES = 32 * 1024;

const RELAY_SCRIPT = `new BroadcastChannel('${PLATFORM_RETURN}').postMessage(document.body.dataset.reply)`;

/** Where a provider posts a browser's sign-in. It passes the form to the app's own window. */
export const returnPage = route(PLATFORM_RETURN, async (request) => {
  // Encoded anew, the form holds no character that could end the attribute.
  const reply = new URLSearchParams(String(await readBytes(request, MAX_FORM_BYTES))).toString();
  const script = `<script nonce="${currentScope().nonce}">${RELAY_SCRIPT}</script>`;
  const body = `<body data-reply="${reply.replaceAll('&', '&amp;')}">${script}`;
  return new Response(`<!doctype html><title>Rafta</title>${body}`, {
    headers: { 'content-type': 'text/html; charset=utf-8', 'cache-control': 'no-store' },
  });
});
