import { useLinkTo } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { pathOfLink } from '@/device/localNotification';
import { WhenLoaded } from '@/entities/WhenLoaded';
import { PlanWatcher } from '@/features/account/plan/PlanWatcher';
import { CatalogueWork } from '@/features/add/CatalogueWork';
import { BookPresorter } from '@/features/library/browse/useShownBooks';
import { SortingWork } from '@/features/library/sorting/SortingWork';
import { MergeFollower } from '@/features/library/copies/MergeFollower';
import { PdfCleanup } from '@/features/pdf/pdfFiles';
import { InboxWatcher } from '@/features/people/inbox/InboxWatcher';
import { CircleFellowsKeeper } from '@/features/people/loans/circleFellows';
import { LoanReminders } from '@/features/people/loans/LoanReminders';
import { ReadingWork } from '@/features/reading/ReadingWork';
import { ImportCompletion } from '@/features/transfer/importing/ImportCompletion';
import { DraftReminder } from '@/features/writing/DraftReminder';
import { useHasLasted } from '@/lib/useHasLasted';
import { FIRST_SCREEN_MS } from '@/state/deviceLibrary';
import { LateWorkWatcher } from '@/state/lateWork';
import { useOpenedLink } from '@/state/openedLink';
import { PendingLink } from './PendingLink';

/** What goes on for as long as a reader is signed in, whichever screen is open. */
export function BackgroundWork(): ReactElement {
  const isDrawn = useHasLasted(true, FIRST_SCREEN_MS);
  return (
    <>
      <NotificationLinks />
      <PendingLink />
      <SortingWork />
      <WhenLoaded>
        <CatalogueWork />
        <ReadingWork />
        <BookPresorter />
        <MergeFollower />
        <LateWorkWatcher />
        <ImportCompletion />
        {isDrawn && <Errands />}
      </WhenLoaded>
    </>
  );
}

/** These go by how things stand, so they lose nothing by starting after the first screen. */
const Errands = (): ReactElement => (
  <>
    <PdfCleanup />
    <DraftReminder />
    <PlanWatcher />
    <InboxWatcher />
    <LoanReminders />
    <CircleFellowsKeeper />
  </>
);

/** Opens the screen that a tapped notification leads to. */
function NotificationLinks(): null {
  const linkTo = useLinkTo();
  const { link } = useOpenedLink();
  useEffect(() => {
    if (!link) return;
    useOpenedLink.setState({ link: null });
    linkTo(pathOfLink(link));
  }, [link, linkTo]);
  return null;
}
