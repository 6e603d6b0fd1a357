import { field, type AppLanguage } from '@rafta/types';
import { headers } from 'next/headers';
import { preferredLanguage } from '../../server/platform/http/language';

export interface PublicPageProps {
  searchParams: Promise<{ lang?: string | string[] }>;
}

/** The link's `lang`, or else the browser's language. */
export async function pageLanguage({ searchParams }: PublicPageProps): Promise<AppLanguage> {
  const { lang } = await searchParams;
  return field.appLanguage.safeParse(lang).data ?? preferredLanguage(await headers());
}
