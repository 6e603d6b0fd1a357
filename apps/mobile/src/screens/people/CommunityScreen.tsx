import { getStats } from '@rafta/types/endpoints/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { Gutters } from '@/components/layout/Gutters';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { UnderlineTabs } from '@/components/controls/UnderlineTabs';
import { CirclesPage } from '@/features/people/circles/CirclesPage';
import { InboxButton } from '@/features/people/inbox/InboxButton';
import { useRefreshOnFocus } from '@/features/people/peopleQueries';
import { ReaderList } from '@/features/people/community/ReaderList';
import { RulesButton } from '@/features/people/PeopleScreen';
import { OverviewPage } from '@/features/people/stats/OverviewPage';
import { LoanList } from '@/features/people/loans/LoanList';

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
