import { noticeText } from '@rafta/logic/people';
import type { Person } from '@rafta/types';
import { listNotices, markNoticesSeen, type InboxNotice } from '@rafta/types/endpoints/notices';
import Bell from 'lucide-react-native/icons/bell';
import Shield from 'lucide-react-native/icons/shield';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEndpointMutation } from '@/api/queries';
import { Tappable } from '@/components/controls/Tappable';
import { Avatar } from '@/components/display/Avatar';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Section } from '@/components/layout/Section';
import { Icon } from '@/components/text/Icon';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useLanguage } from '@/i18n';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';
import { PersonRow } from '../PersonRow';
import { FollowRequestButtons } from '../FollowRequestButtons';
import { useOpenNotice } from './useOpenNotice';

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
                trailing={<FollowRequestButtons person={person} />}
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

function NoticeRow({ notice, fresh }: { notice: InboxNotice; fresh: boolean }): ReactElement {
  const { t } = useTranslation('community');
  const { formatDateTime } = useFormat();
  const styles = useStyles();
  const open = useOpenNotice();
  return (
    <Tappable onPress={() => open(notice)} style={styles.notice}>
      <View style={styles.sender}>
        {notice.from ? <Avatar seed={notice.from.id} /> : <Icon icon={Shield} />}
      </View>
      <View style={styles.story}>
        <Text>{noticeText(notice, useLanguage())}</Text>
        <Meta
          tone={fresh ? 'accent' : 'muted'}
          parts={[fresh && t('inbox.new'), formatDateTime(notice.at)]}
        />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  notice: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
  sender: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
  },
  story: { flex: 1, gap: space.xs },
}));
