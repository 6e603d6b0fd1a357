import type { PlatformProof } from '@rafta/types/endpoints/platformSignIn';
import { importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';
import type { ServerContext } from '../../platform/context';
import type { AppleGrant } from '../../platform/db/tables/account';
import { MINUTE } from '../../platform/services/clock';
import { appleAddress } from './providers';

const TIMEOUT_MS = 5000;
const tokenReply = z.object({ refresh_token: z.string() });

async function postToApple(
  { settings, clock }: ServerContext,
  action: 'token' | 'revoke',
  fields: { client_id: string } & Record<string, string>,
): Promise<Response> {
  const secret = await new SignJWT({ iss: settings.RAFTA_APPLE_TEAM_ID, sub: fields.client_id })
    .setProtectedHeader({ alg: 'ES256', kid: settings.RAFTA_APPLE_KEY_ID })
    .setAudience(new URL(settings.RAFTA_APPLE_URL).origin)
    .setIssuedAt(new Date(clock.now()))
    .setExpirationTime(new Date(clock.now() + 5 * MINUTE))
    .sign(await importPKCS8(settings.RAFTA_APPLE_PRIVATE_KEY ?? '', 'ES256'));
  const response = await fetch(appleAddress(settings, action), {
    method: 'POST',
    body: new URLSearchParams({ ...fields, client_secret: secret }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw Object.assign(new Error('Apple refused.'), { code: response.status });
  return response;
}

/** Exchanges the code for a token that can revoke the sign-in. Signing in works without it. */
export async function obtainAppleGrant(
  context: ServerContext,
  clientId: string,
  { authorizationCode: code, redirectUri }: PlatformProof,
): Promise<AppleGrant | undefined> {
  if (!code || !context.settings.RAFTA_APPLE_PRIVATE_KEY) return undefined;
  try {
    const response = await postToApple(context, 'token', {
      client_id: clientId,
      grant_type: 'authorization_code',
      code,
      ...(redirectUri && { redirect_uri: redirectUri }),
    });
    return { clientId, refreshToken: tokenReply.parse(await response.json()).refresh_token };
  } catch (err) {
    context.log.warn({ err }, 'no grant from Apple');
    return undefined;
  }
}

/** False where the reader has to do it in their Apple account. */
export async function revokeAppleGrant(
  context: ServerContext,
  grant: AppleGrant | null,
): Promise<boolean> {
  if (!grant) return false;
  try {
    await postToApple(context, 'revoke', {
      client_id: grant.clientId,
      token: grant.refreshToken,
      token_type_hint: 'refresh_token',
    });
    return true;
  } catch (err) {
    context.log.warn({ err }, 'grant not revoked at Apple');
    return false;
  }
}
