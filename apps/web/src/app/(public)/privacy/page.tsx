import type { ReactElement } from 'react';
import { currentScope } from '../../../server/platform/http/scope';
import { Clauses } from '../Clauses';
import { pageLanguage, type PublicPageProps } from '../pageLanguage';
import { metadataFor, PublicPage } from '../PublicPage';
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
