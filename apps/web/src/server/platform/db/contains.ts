import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from './database';

/** Where a column first holds exactly this text, counted from 1. Where it doesn't, 0. */
export const positionOf = ({ engine }: Database, column: Column, text: string): SQL =>
  sql`${sql.raw(engine === 'sqlite' ? 'instr' : 'strpos')}(${column}, ${text})`;

export const contains = (db: Database, column: Column, text: string): SQL =>
  sql`${positionOf(db, column, text)} > 0`;
