import type { Person, ReplyOf } from '@rafta/types';
import {
  declineFollower,
  listConnections,
  unblock,
  unfollow,
} from '@rafta/types/endpoints/community';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { IconButton } from '@/components/controls/IconButton';
import { Avatar } from '@/components/display/Avatar';
import { EmptyState } from '@/components/feedback/EmptyState';
import { TabPage } from '../TabPage';
import { LongList } from '@/components/lists/LongList';
import { RowText } from '@/components/text/RowText';
import { ReportSheet } from '@/entities/report/ReportSheet';
import { useNavigation } from '@/lib/navigation';
import { makeStyles } from '@/theme';
import { mutatePeople } from '../peopleQueries';
import { PersonRow } from '../PersonRow';
import { PullToRefresh } from '../PullToRefresh';

export const CONNECTION_KINDS = ['followers', 'following', 'blocked'] as const;
export type ConnectionKind = (typeof CONNECTION_KINDS)[number];

interface Props {
  kind: ConnectionKind;
  connections: ReplyOf<typeof listConnections>;
}

const REMOVE_ACTIONS = {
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
      refreshControl={<PullToRefresh />}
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
  list: keyof typeof REMOVE_ACTIONS;
}): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { label, endpoint } = REMOVE_ACTIONS[list];
  const removeButton = (
    <BusyButton
      key={person.id}
      compact
      variant="muted"
      label={t(label)}
      aria-label={`${t(label)}: ${person.nickname}`}
      onPress={() => mutatePeople(endpoint, { params: { readerId: person.id } })}
    />
  );
  if (list !== 'blocked') return <PersonRow person={person} trailing={removeButton} />;
  // A blocked reader has no profile to open.
  return (
    <View style={styles.blocked}>
      <Avatar seed={person.id} />
      <RowText label={person.nickname} />
      <ReportButton person={person} />
      {removeButton}
    </View>
  );
}

/** Reporting must not need the block to be lifted first. */
function ReportButton({ person: { id, nickname } }: { person: Person }): ReactElement {
  const { t } = useTranslation('report');
  const [open, setOpen] = useState(false);
  const title = t('name', { name: nickname });
  return (
    <View>
      <IconButton icon={Flag} variant="bare" label={title} onPress={() => setOpen(true)} />
      <ReportSheet
        visible={open}
        title={title}
        subject={{ kind: 'reader', id }}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  blocked: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.lg },
}));
