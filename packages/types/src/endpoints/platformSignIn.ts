import * as z from 'zod';
import { signedInSchema } from '../account';
import { endpoint } from '../endpoint';
import { label } from '../fields';

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** The path that a provider sends a browser back to, and the channel that tells the app. */
export const PLATFORM_RETURN = '/sign-in/return';

const providerSetup = z.object({
  provider: z.enum(PROVIDERS),
  /** Where a browser is sent to sign in. */
  authorizeUrl: z.string(),
  /** A provider is offered on the platforms that have an id here. */
  clientIds: z.object({ web: z.string(), ios: z.string(), android: z.string() }).partial(),
});
export type ProviderSetup = z.output<typeof providerSetup>;

export const listProviders = endpoint({
  method: 'GET',
  path: '/api/auth/platform',
  summary: 'The platform sign-ins that this server accepts',
  access: 'public',
  reply: z.object({ providers: z.array(providerSetup) }),
});

export const issueNonce = endpoint({
  method: 'POST',
  path: '/api/auth/nonce',
  summary: 'A nonce for one platform sign-in; the ID token must carry its hash',
  access: 'public',
  reply: z.object({ nonce: z.string(), hash: z.string() }),
});
export type Nonce = z.output<typeof issueNonce.reply>;

const platformProof = z.object({
  provider: z.enum(PROVIDERS),
  idToken: label(8000),
  nonce: label(200).optional(),
  /** Apple's, which lets the server revoke the sign-in when the account is deleted. */
  authorizationCode: label(1000).optional(),
  /** Where a browser was sent back to, which Apple wants repeated with that code. */
  redirectUri: label(500).optional(),
});
export type PlatformProof = z.output<typeof platformProof>;

export const signInWithPlatform = endpoint({
  method: 'POST',
  path: '/api/auth/platform',
  summary: 'Trade an ID token for a token, or for a ticket to send with a code mailed to `email`',
  access: 'public',
  body: platformProof.extend({ timeZone: label(64).optional() }),
  reply: z.union([signedInSchema, z.object({ ticket: z.string(), email: z.string() })]),
});
