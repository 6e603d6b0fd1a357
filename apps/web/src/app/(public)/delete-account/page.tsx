import type { ReactElement } from 'react';
import { metadataFor, pageLanguage, PublicPage, type PublicPageProps } from '../PublicPage';
import { DeletionForm } from './DeletionForm';
import { DELETION } from './texts';

export const generateMetadata = metadataFor('delete-account');

export default async function DeleteAccountPage(props: PublicPageProps): Promise<ReactElement> {
  const language = await pageLanguage(props);
  return (
    <PublicPage page="delete-account" language={language}>
      <ul className="flex list-disc flex-col gap-2 pl-5 text-text-muted">
        {DELETION[language].warnings.map((warning) => (
          <li key={warning}>{warning}</li>
        ))}
      </ul>
      <DeletionForm language={language} />
    </PublicPage>
  );
}
