import type { ReactElement } from 'react';
import {
  Clauses,
  metadataFor,
  pageLanguage,
  PublicPage,
  type PublicPageProps,
} from '../PublicPage';
import { TERMS } from './texts';

export const generateMetadata = metadataFor('terms');

export default async function TermsPage(props: PublicPageProps): Promise<ReactElement> {
  const language = await pageLanguage(props);
  return (
    <PublicPage page="terms" language={language}>
      <Clauses texts={TERMS[language]} />
    </PublicPage>
  );
}
