import type { Person } from '@rafta/types';
import { listNotices, markNoticesSeen, type InboxNotice } from '@rafta/types/endpoints/notices';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEndpointMutation } from '@/api/queries';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Section } from '@/components/layout/Section';
import { PersonRow } from '../PersonRow';
import { RequestAnswers } from '../RequestAnswers';
import { NoticeRow } from './NoticeRow';

/** Marks the notices as seen, and tells which were new during this visit. */
function useMarkSeen(notices: InboxNotice[]): (notice: InboxNotice) => boolean {
  const [seenBefore] = useState(
    () => new Set(notices.filter(({ seen }) => seen).map(({ id }) => id)),
  );
  const { mutate } = useEndpointMutation(markNoticesSeen, { refreshes: [listNotices] });
  const upTo = notices.find(({ seen }) => !seen)?.at;
  useEffect(() => {
    if (upTo) mutate({ body: { upTo } });
  }, [upTo, mutate]);
  return ({ id }) => !seenBefore.has(id);
}

export function InboxContents({
  notices,
  requests,
}: {
  notices: InboxNotice[];
  requests: Person[];
}): ReactElement {
  const { t } = useTranslation('community');
  const isFresh = useMarkSeen(notices);
  const news = notices.filter(({ kind }) => kind !== 'follow_requested');
  if (news.length + requests.length === 0) {
    return (
      <EmptyState
        icon={Bell}
        tone="neutral"
        title={t('inbox.emptyTitle')}
        message={t('inbox.emptyText')}
      />
    );
  }
  return (
    <>
      {requests.length > 0 && (
        <Section title={t('inbox.requests')}>
          <View>
            {requests.map((person) => (
              <PersonRow
                key={person.id}
                person={person}
                trailing={<RequestAnswers person={person} />}
              />
            ))}
          </View>
        </Section>
      )}
      {news.length > 0 && (
        <Section title={t('inbox.recent')}>
          {news.map((notice) => (
            <NoticeRow key={notice.id} notice={notice} fresh={isFresh(notice)} />
          ))}
        </Section>
      )}
    </>
  );
}
