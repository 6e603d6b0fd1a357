import { getStats } from '@rafta/types/endpoints/community';
import type { ReactElement } from 'react';
import { useEndpoint } from '../../../api/queries';
import { QueryView } from '../../network/QueryView';
import { TabPage } from '../TabPage';
import { Overview } from './Overview';
import { ReportName } from './ReportName';

export function OverviewPage(): ReactElement {
  const query = useEndpoint(getStats, {});
  return (
    <TabPage>
      <QueryView query={query}>{(stats) => <Overview stats={stats} />}</QueryView>
      {query.data && <ReportName stats={query.data} offered={query.isSuccess} />}
    </TabPage>
  );
}
