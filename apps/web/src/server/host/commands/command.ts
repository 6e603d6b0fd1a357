import type { ServerContext } from '../../platform/context';
import { sqliteFile } from '../../platform/db/open';
import { withDatabaseLock } from '../../platform/db/locks';
import { openContext } from '../openContext';
import { readSettings, type Environment, type Settings } from '../../platform/settings';

export interface Invocation {
  environment: Environment;
  /** The folder that holds .next/ and dist/. */
  packageDir: string;
  print(line: string): void;
  /** Goes to standard error, so that scripts can read a result from standard output. */
  printProgress?(line: string): void;
}

/** Without its password. Commands say it, as a forgotten setting would lead to another database. */
export function databaseName(settings: Settings): string {
  if (!settings.RAFTA_DATABASE_URL) return sqliteFile(settings);
  const url = URL.parse(settings.RAFTA_DATABASE_URL);
  return url ? `PostgreSQL at ${url.host}${url.pathname}` : 'PostgreSQL';
}

export async function withOpenContext<T>(
  environment: Environment,
  work: (context: ServerContext) => Promise<T>,
): Promise<T> {
  const context = await openContext(environment);
  try {
    return await work(context);
  } finally {
    await context.db.close();
  }
}

/** The same, for a command that must not meet a restore. */
export const inContext = <T>(
  environment: Environment,
  work: (context: ServerContext) => Promise<T>,
): Promise<T> =>
  withDatabaseLock(readSettings(environment), 'shared', () => withOpenContext(environment, work));
