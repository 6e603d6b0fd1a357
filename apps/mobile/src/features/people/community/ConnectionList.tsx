import type { Person, ReplyOf } from '@rafta/types';
import {
  declineFollower,
  listConnections,
  unblock,
  unfollow,
} from '@rafta/types/endpoints/community';
import Ban from 'lucide-react-native/icons/ban';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { BusyButton } from '@/components/controls/BusyButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { RowText } from '@/components/text/RowText';
import { TabPage } from '@/components/layout/TabPage';
import { useNavigation } from '@/lib/navigation';
import { makeStyles } from '@/theme';
import { LongList } from '@/components/lists/LongList';
import { perform } from './peopleRequests';
import { PersonRow } from './PersonRow';
import { ReportBlocked } from './ReportBlocked';

export const CONNECTION_KINDS = ['followers', 'following', 'blocked'] as const;
export type ConnectionKind = (typeof CONNECTION_KINDS)[number];

interface Props {
  kind: ConnectionKind;
  connections: ReplyOf<typeof listConnections>;
}

const ENDINGS = {
  followers: { label: 'follow.remove', endpoint: declineFollower },
  sent: { label: 'follow.withdraw', endpoint: unfollow },
  following: { label: 'follow.unfollow', endpoint: unfollow },
  blocked: { label: 'block.undo', endpoint: unblock },
} as const;

export function ConnectionList({ kind, connections }: Props): ReactElement {
  const { t } = useTranslation('community');
  const { navigate } = useNavigation();
  const lists = kind === 'following' ? (['sent', kind] as const) : [kind];
  const rows = lists.flatMap((list) => connections[list].map((person) => ({ person, list })));

  if (rows.length === 0) {
    return (
      <TabPage>
        <EmptyState
          icon={kind === 'blocked' ? Ban : Users}
          tone="neutral"
          title={t(`connections.empty.${kind}`)}
          message={t(`connections.hint.${kind}`)}
          action={{ label: t('connections.find'), onPress: () => navigate('Readers') }}
        />
      </TabPage>
    );
  }
  return (
    <LongList
      data={rows}
      subject={kind}
      keyExtractor={({ person }) => person.id}
      renderItem={({ item }) => <Connection {...item} />}
    />
  );
}

function Connection({
  person,
  list,
}: {
  person: Person;
  list: keyof typeof ENDINGS;
}): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { label, endpoint } = ENDINGS[list];
  const ending = (
    <BusyButton
      key={person.id}
      compact
      variant="muted"
      label={t(label)}
      aria-label={`${t(label)}: ${person.nickname}`}
      onPress={() => perform(endpoint, { params: { readerId: person.id } })}
    />
  );
  if (list !== 'blocked') return <PersonRow person={person} trailing={ending} />;
  // A blocked reader has no profile to open.
  return (
    <View style={styles.blocked}>
      <Avatar seed={person.id} />
      <RowText label={person.nickname} />
      <ReportBlocked person={person} />
      {ending}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  blocked: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.lg },
}));
