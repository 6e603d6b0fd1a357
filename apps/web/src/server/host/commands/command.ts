import type { ServerContext } from '../../platform/context';
import { sqliteFile } from '../../platform/db/open';
import { openContext } from '../openContext';
import type { Environment, Settings } from '../../platform/settings';

export interface Invocation {
  environment: Environment;
  /** The folder that holds .next/ and dist/. */
  packageDir: string;
  print(line: string): void;
  /** Goes to standard error, so that scripts can read a result from standard output. */
  printProgress?(line: string): void;
}

/** The innermost cause, on one line. */
export function reasonFor(error: unknown): string {
  if (error instanceof AggregateError) return reasonFor(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? reasonFor(error.cause) : error.message.replace(/\s*\n\s*/g, ' ');
}

/** Without its password. Commands say it, as a forgotten setting would lead to another database. */
export function databaseName(settings: Settings): string {
  if (!settings.RAFTA_DATABASE_URL) return sqliteFile(settings);
  const url = URL.parse(settings.RAFTA_DATABASE_URL);
  return url ? `PostgreSQL at ${url.host}${url.pathname}` : 'PostgreSQL';
}

export async function inContext<T>(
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
