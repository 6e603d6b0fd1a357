import { field, type AppLanguage } from '@rafta/types';
import { headers } from 'next/headers';
import { redirect } from 'next/navigation';
import * as z from 'zod';
import type { Database } from '../../../server/platform/db/database';
import { REPORT_STATES } from '../../../server/platform/db/tables/moderation';
import { preferredLanguage } from '../../../server/platform/http/language';
import { currentScope } from '../../../server/platform/http/scope';
import { currentModerator } from '../../../server/platform/http/access';
import { en, type Strings } from './strings.en';
import { tr } from './strings.tr';

const querySchema = z.object({
  page: z.coerce.number().int().min(1).max(1_000_000).catch(1),
  state: z.enum(REPORT_STATES).optional().catch(undefined),
  q: field.label(100).optional().catch(undefined),
});

export interface StaffPageProps {
  searchParams: Promise<unknown>;
}

export interface StaffContext {
  language: AppLanguage;
  strings: Strings;
  db: Database;
  moderator: string | null;
  query: z.infer<typeof querySchema>;
}

export async function requestStrings(): Promise<Pick<StaffContext, 'language' | 'strings'>> {
  const language = preferredLanguage(await headers());
  return { language, strings: { en, tr }[language] };
}

/** A staff page gets the database only through this, so none can forget to check who is asking. */
export async function requireModerator({ searchParams }: StaffPageProps): Promise<StaffContext> {
  const sent = await headers();
  const { context } = currentScope();
  const moderator = await currentModerator(context, sent);
  if (!moderator) redirect('/admin/sign-in');
  const query = querySchema.parse(await searchParams);
  return { ...(await requestStrings()), db: context.db, moderator: moderator.email, query };
}
