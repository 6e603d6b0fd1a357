import { appVersionSchema, LIBRARIAN_LIMITS } from '@rafta/types';
import { pickBy } from 'es-toolkit';
import proxyAddr from 'proxy-addr';
import * as z from 'zod';
import { catalogueSettings } from './catalogue';

const trustedProxies = z.string().transform((list, check) => {
  try {
    return proxyAddr.compile(list.split(/[\s,]+/).filter(Boolean));
  } catch {
    check.addIssue('expected addresses or ranges, such as "loopback, 10.0.0.0/8"');
    return z.NEVER;
  }
});

const address = z.url({ protocol: /^https?$/, error: 'expected an http:// or https:// address' });
const megabytes = z.coerce.number('expected a number of megabytes above 0').int().min(1);
const optional = z.string().optional();

const settingsSchema = z.object({
  RAFTA_HOST: z.string().default('127.0.0.1'),
  RAFTA_PORT: z.coerce.number('expected a port number').int().min(0).max(65_535).default(3000),
  RAFTA_DATA_DIR: z.string().default('.data'),
  RAFTA_DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host/database')
    .optional(),
  /** `backups` in the data folder, unless given. */
  RAFTA_BACKUP_DIR: z.string().optional(),
  /** How long a backup is kept. With 0 the server takes none. */
  RAFTA_BACKUP_DAYS: z.coerce
    .number('expected a number of days')
    .int()
    .min(0)
    .max(3650)
    .default(14),
  RAFTA_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** The proxies whose X-Forwarded-For is believed. */
  RAFTA_TRUSTED_PROXIES: trustedProxies.optional(),
  /** Older apps are asked to update, even those that this release could serve. */
  RAFTA_OLDEST_APP: appVersionSchema.optional(),
  /** The file of a module whose default export is a `ServiceFactory`. */
  RAFTA_SERVICES: z.string().optional(),
  /** The folder of the app's browser build. */
  RAFTA_APP_DIR: z.string().optional(),

  RAFTA_SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'expected smtp:// or smtps://user:password@host:port' })
    .optional(),
  RAFTA_MAIL_FROM: z
    .string()
    .includes('@', 'expected a sender, such as "Rafta <rafta@example.org>"')
    .default('Rafta <rafta@localhost>'),

  /** How many sign-in codes one network address may ask for in an hour. */
  RAFTA_CODES_PER_HOUR: z.coerce
    .number('expected a whole number above 0')
    .int()
    .min(1)
    .default(200),

  /** What one reader may store. */
  RAFTA_READER_RECORDS_MB: megabytes.default(250),
  RAFTA_READER_PICTURES_MB: megabytes.default(2048),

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

  /** How long the model may take. The app waits a little longer than the most allowed here. */
  RAFTA_MODEL_SECONDS: z.coerce
    .number('expected a number of seconds')
    .positive()
    .max(LIBRARIAN_LIMITS.seconds)
    .default(90),

  ...catalogueSettings,
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names each bad setting, and never its value. */
export function readSettings(environment: Environment): Settings {
  const { data, error } = settingsSchema.safeParse(pickBy(environment, Boolean));
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
  );
}

/** Nobody can sign in without mail, though commands that only touch the database need none. */
export function requireSmtpUrl({ RAFTA_SMTP_URL: url }: Settings): string {
  if (url) return url;
  throw new Error('RAFTA_SMTP_URL: not set; expected smtp:// or smtps://user:password@host:port');
}
