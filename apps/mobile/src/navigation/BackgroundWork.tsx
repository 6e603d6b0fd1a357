import type { ReactElement } from 'react';
import { CatalogueWork } from '@/features/add/CatalogueWork';
import { NotificationLinks } from './NotificationLinks';
import { ReadingWork } from '@/features/reading/ReadingWork';
import { PdfCleanup } from '@/features/pdf/PdfCleanup';
import { DraftReminder } from '@/features/writing/DraftReminder';
import { PlanWork } from '@/features/account/plan/PlanWork';
import { PeopleWork } from '@/features/people/community/PeopleWork';
import { ImportCompletion } from '@/features/transfer/importing/ImportCompletion';

/** What goes on for as long as a reader is signed in, whichever screen is open. */
export function BackgroundWork(): ReactElement {
  return (
    <>
      <CatalogueWork />
      <ReadingWork />
      <NotificationLinks />
      <PdfCleanup />
      <DraftReminder />
      <PlanWork />
      <PeopleWork />

      <ImportCompletion />
    </>
  );
}
