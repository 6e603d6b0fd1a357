import { randomUUID } from 'node:crypto';
import { issueNonce } from '@rafta/types/endpoints/platformSignIn';
import type { Client } from '../../../../dev/harness/client';

/** What a phone sends after signing in at the test identity provider. Google's carries no nonce. */
export async function platformProof(server: Client, provider: 'apple' | 'google', claims = {}) {
  const { nonce, hash } = provider === 'apple' ? await server.call(issueNonce) : {};
  const idToken = await server.control<string>('/identity/token', {
    provider,
    claims: { sub: randomUUID(), nonce: hash, ...claims },
  });
  return { provider, idToken, nonce };
}
