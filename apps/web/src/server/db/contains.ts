import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from './database';

/** Whether a column holds exactly this text, anywhere in it. */
export const contains = ({ engine }: Database, column: Column, text: string): SQL =>
  sql`${sql.raw(engine === 'sqlite' ? 'instr' : 'strpos')}(${column}, ${text}) > 0`;
