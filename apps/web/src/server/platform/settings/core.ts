import { appVersionSchema } from '@rafta/types';
import proxyAddr from 'proxy-addr';
import { z } from 'zod';

const trustedProxies = z.string().transform((list, check) => {
  try {
    return proxyAddr.compile(list.split(/[\s,]+/).filter(Boolean));
  } catch {
    check.addIssue('expected addresses or ranges, such as "loopback, 10.0.0.0/8"');
    return z.NEVER;
  }
});

export const coreSettings = {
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
  RAFTA_TRUSTED_PROXIES: trustedProxies.prefault(''),
  /** Older apps are asked to update. Raise the default when a release drops what they need. */
  RAFTA_OLDEST_APP: appVersionSchema.prefault('0.1.0'),
  /** The file of a module whose default export is a `ServiceFactory`. */
  RAFTA_SERVICES: z.string().optional(),
  /** The folder of the app's browser build. */
  RAFTA_APP_DIR: z.string().optional(),
};
