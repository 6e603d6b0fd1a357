import type { ReactElement } from 'react';
import {
  Clauses,
  metadataFor,
  pageLanguage,
  PublicPage,
  type PublicPageProps,
} from '../PublicPage';
import { CHILD_SAFETY } from './texts';

export const generateMetadata = metadataFor('child-safety');

export default async function ChildSafetyPage(props: PublicPageProps): Promise<ReactElement> {
  const language = await pageLanguage(props);
  return (
    <PublicPage page="child-safety" language={language}>
      <Clauses texts={CHILD_SAFETY[language]} />
    </PublicPage>
  );
}
