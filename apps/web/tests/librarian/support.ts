import { askLibrarian, getLibrarian } from '@rafta/types/endpoints/librarian';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { aiUsage } from '../../src/server/platform/db/tables/librarian';

export const HUZUR = { title: 'Huzur', authors: ['Ahmet Hamdi Tanpınar'], page: 80 };
export const SUMMARY = { kind: 'summary', consent: true, book: HUZUR };

export const summarize = ({ call }) => call(askLibrarian, { body: SUMMARY });
export const remainingFor = async ({ call }) => (await call(getLibrarian)).remaining;

export const usesOf = ({ context }, { user }) =>
  context.db.select().from(aiUsage).where(eq(aiUsage.readerId, user.id));

export const eventually = (read) => expect.poll(read, { timeout: 30_000 });

export const untilWaiting = (server, calls) =>
  eventually(() => server.control('/model')).toHaveProperty('waiting', calls);
