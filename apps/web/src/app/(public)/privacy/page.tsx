import type { ReactElement } from 'react';
import { currentScope } from '../../../server/platform/http/scope';
import {
  Clauses,
  metadataFor,
  pageLanguage,
  PublicPage,
  type PublicPageProps,
} from '../PublicPage';
import { PRIVACY } from './texts';

export const generateMetadata = metadataFor('privacy');

export default async function PrivacyPage(props: PublicPageProps): Promise<ReactElement> {
  const language = await pageLanguage(props);
  return (
    <PublicPage page="privacy" language={language}>
      <Clauses texts={PRIVACY[language](currentScope().context.model?.recipient)} />
    </PublicPage>
  );
}
