import { createHash } from 'node:crypto';
import { emailSchema, field } from '@rafta/types';
import type { PlatformProof, Provider } from '@rafta/types/endpoints/platformSignIn';
import { compact, memoize } from 'es-toolkit';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import type { ServerContext } from '../../platform/context';
import { HttpError } from '../../platform/http/HttpError';
import { configuredProviders } from './providers';
import { saveTicket, consumeTicket } from './tickets';

const claimsSchema = z.object({
  sub: field.label(255),
  aud: z.string(),
  nonce: z.string().optional(),
  email: emailSchema.optional().catch(undefined),
  email_verified: z.unknown().optional(),
  hd: z.string().optional(),
});
export type Claims = z.output<typeof claimsSchema>;

/** Google's iOS library makes up a nonce of its own, which looks nothing like this. */
const OUR_NONCE = /^[0-9a-f]{64}$/;

/** Apple's client library sends this in place of the nonce, so every client does. */
export const hashOfNonce = (nonce: string): string =>
  createHash('sha256').update(nonce).digest('hex');

const refused = (cause?: unknown): HttpError =>
  new HttpError('identity_refused', 'The ID token is not valid here, or was used before.', {
    cause,
  });

/** jose caches each set of keys, and fetches it again when a token names a new one. */
const keysAt = memoize((url: string): JWTVerifyGetKey => {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((cause: unknown) => {
      const isTokensFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokensFault) throw cause;
      throw new HttpError('identity_unavailable', 'The provider’s keys are unreachable.', {
        cause,
      });
    });
});

async function readClaims(context: ServerContext, proof: PlatformProof): Promise<Claims> {
  const trusted = configuredProviders(context.settings).find(
    ({ provider }) => provider === proof.provider,
  );
  if (!trusted) throw refused();
  try {
    const { payload } = await jwtVerify(proof.idToken, keysAt(trusted.keysUrl), {
      algorithms: ['RS256', 'ES256'],
      issuer: trusted.issuers,
      audience: compact(Object.values(trusted.clientIds)),
      requiredClaims: ['exp'],
      maxTokenAge: '10 minutes',
      clockTolerance: '1 minute',
      currentDate: new Date(context.clock.now()),
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    throw error instanceof HttpError ? error : refused(error);
  }
}

/** Checks an ID token and its nonce, and spends both. */
export async function acceptIdToken(context: ServerContext, proof: PlatformProof): Promise<Claims> {
  const { db, clock } = context;
  const { provider, idToken, nonce } = proof;
  const claims = await readClaims(context, proof);

  if (nonce || provider === 'apple' || OUR_NONCE.test(claims.nonce ?? '')) {
    if (!nonce || claims.nonce !== hashOfNonce(nonce)) throw refused();
    if (!(await consumeTicket(db, clock, ['nonce', nonce]))) throw refused();
  }
  // One signature can be spelled in several ways, so a token is known by what was signed.
  const signed = idToken.slice(0, idToken.lastIndexOf('.'));
  if (!(await saveTicket(db, clock, ['token', signed]))) throw refused();
  return claims;
}

/** Google only knows that an address was once verified, unless it runs that mailbox itself. */
export function vouchesForEmail(provider: Provider, claims: Claims): boolean {
  const verified = claims.email_verified === true || claims.email_verified === 'true';
  if (provider === 'apple') return verified;
  return Boolean(claims.email?.endsWith('@gmail.com') || (verified && claims.hd));
}
