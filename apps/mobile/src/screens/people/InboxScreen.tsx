import { listConnections } from '@rafta/types/endpoints/community';
import { listNotices } from '@rafta/types/endpoints/notices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { InboxContents } from '@/features/people/inbox/InboxContents';
import { PeopleScreen } from '@/features/people/PeopleScreen';
import { QueryView } from '@/components/feedback/QueryView';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation('community');
  const inbox = useEndpoint(listNotices, {}, { staleTime: 0 });
  const connections = useEndpoint(listConnections, {}, { staleTime: 0 });
  return (
    <PeopleScreen title={t('inbox.title')}>
      <QueryView query={inbox}>
        {({ notices }) => (
          <QueryView query={connections}>
            {({ received }) => <InboxContents notices={notices} requests={received} />}
          </QueryView>
        )}
      </QueryView>
    </PeopleScreen>
  );
}
