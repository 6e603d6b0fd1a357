import type { ReactElement } from 'react';
import { CatalogueWork } from '@/features/add/CatalogueWork';
import { NotificationLinks } from './NotificationLinks';
import { ReadingWork } from '@/features/reading/ReadingWork';
import { PdfCleanup } from '@/features/pdf/pdfFiles';
import { DraftReminder } from '@/features/writing/DraftReminder';
import { PlanWatcher } from '@/features/account/plan/PlanWatcher';
import { InboxWatcher } from '@/features/people/inbox/InboxWatcher';
import { LoanReminders } from '@/features/people/loans/LoanReminders';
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
      <PlanWatcher />
      <InboxWatcher />
      <LoanReminders />
      <ImportCompletion />
    </>
  );
}
