import { ACCENT_NAMES } from '@rafta/tokens';
import { getStats, type CommunityStats } from '@rafta/types/endpoints/community';
import type { ReactElement } from 'react';
import { useEndpoint } from '@/api/queries';
import { TabPage } from '@/components/layout/TabPage';
import { QueryView } from '@/components/feedback/QueryView';
import { Overview } from './Overview';
import { ReportName } from './ReportName';

const AUTHORS_CHARTED = 8;

/** As many topics as there are accent colours to tell them apart by. */
const charted = (stats: CommunityStats): CommunityStats => ({
  ...stats,
  topAuthors: stats.topAuthors.slice(0, AUTHORS_CHARTED),
  topTopics: stats.topTopics.slice(0, ACCENT_NAMES.length),
});

export function OverviewPage(): ReactElement {
  const query = useEndpoint(getStats, {}, { select: charted });
  return (
    <TabPage>
      <QueryView query={query}>{(stats) => <Overview stats={stats} />}</QueryView>
      {query.data && <ReportName stats={query.data} offered={query.isSuccess} />}
    </TabPage>
  );
}
