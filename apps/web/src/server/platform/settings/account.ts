import { z } from 'zod';

const address = z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' });
const optional = z.string().optional();

export const accountSettings = {
  /** How many sign-in codes one network address may ask for in an hour. */
  RAFTA_CODES_PER_HOUR: z.coerce
    .number('expected a whole number above 0')
    .int()
    .min(1)
    .default(200),

  /** Who runs this server and where to write to them, for the privacy and terms pages. */
  RAFTA_OPERATOR: optional,
  RAFTA_CONTACT_EMAIL: z.email('expected an e-mail address').optional(),

  RAFTA_APPLE_BUNDLE_ID: optional,
  RAFTA_APPLE_SERVICES_ID: optional,
  /** With these three, deleting an account also revokes its sign-in at Apple. */
  RAFTA_APPLE_TEAM_ID: optional,
  RAFTA_APPLE_KEY_ID: optional,
  RAFTA_APPLE_PRIVATE_KEY: z
    .string()
    .startsWith('-----BEGIN PRIVATE KEY-----', 'expected the text of the .p8 file')
    .transform((pem) => pem.replaceAll('\\n', '\n'))
    .optional(),
  RAFTA_APPLE_URL: address.default('https://appleid.apple.com'),
  RAFTA_APPLE_ISSUERS: z.string().default('https://appleid.apple.com https://account.apple.com'),

  RAFTA_GOOGLE_WEB_CLIENT_ID: optional,
  RAFTA_GOOGLE_IOS_CLIENT_ID: optional,
  RAFTA_GOOGLE_ANDROID_CLIENT_ID: optional,
  RAFTA_GOOGLE_KEYS_URL: address.default('https://www.googleapis.com/oauth2/v3/certs'),
  RAFTA_GOOGLE_AUTHORIZE_URL: address.default('https://accounts.google.com/o/oauth2/v2/auth'),
  RAFTA_GOOGLE_ISSUERS: z.string().default('https://accounts.google.com accounts.google.com'),
};
