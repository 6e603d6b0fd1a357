import { listConnections } from '@rafta/types/endpoints/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { Gutters } from '@/components/layout/Gutters';
import { UnderlineTabs } from '@/components/controls/UnderlineTabs';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import {
  CONNECTION_KINDS,
  ConnectionList,
  type ConnectionKind,
} from '@/features/people/community/ConnectionList';
import { PeopleScreen } from '@/features/people/PeopleScreen';
import { QueryView } from '@/components/feedback/QueryView';
import type { ScreenProps } from '@/lib/navigation';

interface Params {
  show?: ConnectionKind;
}

export function ConnectionsScreen({
  navigation,
  route,
}: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation('community');
  const kind = CONNECTION_KINDS.find((each) => each === route.params?.show) ?? 'followers';
  const query = useEndpoint(listConnections, {}, { staleTime: 0 });
  return (
    <PeopleScreen scroll={false} title={t('connections.title')}>
      <Gutters>
        <UnderlineTabs
          value={kind}
          onChange={(show) => navigation.setParams({ show })}
          options={CONNECTION_KINDS.map((value) => ({
            value,
            label: t(`connections.${value}`),
            count: query.data?.[value].length,
          }))}
        />
      </Gutters>
      <QueryView
        query={query}
        loading={
          <Gutters>
            <BooksSkeleton />
          </Gutters>
        }
      >
        {(connections) => <ConnectionList kind={kind} connections={connections} />}
      </QueryView>
    </PeopleScreen>
  );
}
