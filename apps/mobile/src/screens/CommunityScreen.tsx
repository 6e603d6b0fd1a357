import { getStats } from '@rafta/types/endpoints/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '../api/queries';
import { Gutters } from '../components/Gutters';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { UnderlineTabs } from '../components/UnderlineTabs';
import { CirclesPage } from '../features/circles/CirclesPage';
import { InboxButton } from '../features/community/inbox/InboxButton';
import { useRefreshOnFocus } from '../features/community/peopleRequests';
import { ReaderList } from '../features/community/ReaderList';
import { RulesButton } from '../features/community/RulesButton';
import { OverviewPage } from '../features/community/stats/OverviewPage';
import { LoanList } from '../features/loans/LoanList';

const PAGES = {
  overview: OverviewPage,
  readers: ReaderList,
  circles: CirclesPage,
  loans: LoanList,
};
type PageName = keyof typeof PAGES;
const PAGE_NAMES = Object.keys(PAGES) as PageName[];

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation(['community', 'shell']);
  const [shown, setShown] = useState<PageName>('overview');
  const count = useEndpoint(getStats, {}).data?.readers;
  const Page = PAGES[shown];
  useRefreshOnFocus();

  const header = (
    <Header
      title={t('shell:tabs.Community')}
      meta={[count && t('readers', { count }), t('anonymous')]}
      actions={
        <>
          <RulesButton />
          <InboxButton />
        </>
      }
    />
  );
  return (
    <Screen scroll={false} header={header}>
      <Gutters>
        <UnderlineTabs
          options={PAGE_NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={shown}
          onChange={setShown}
        />
      </Gutters>
      <Page />
    </Screen>
  );
}
