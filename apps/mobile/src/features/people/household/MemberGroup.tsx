import { space } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { Pill } from '@/components/display/Pill';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useMyId } from '@/state/session';
import { RemoveMemberButton } from './Parting';
import { useBookCounts, useHousehold, useMemberName } from './useHousehold';

export function MemberGroup(): ReactElement {
  const { t } = useTranslation(['household', 'community', 'counts']);
  const myId = useMyId();
  const { members, amHost } = useHousehold();
  const nameOf = useMemberName(members);
  const { byOwner } = useBookCounts();
  return (
    <SettingsGroup title={t('members')}>
      {members.map((member) => (
        <View key={member.id} style={styles.row}>
          <Avatar seed={member.id} />
          <View style={styles.words}>
            <Text variant="bodyStrong">{nameOf(member.id)}</Text>
            <Meta
              parts={[
                member.isHost && t('host'),
                t('counts:book', { count: byOwner[member.id] ?? 0 }),
              ]}
            />
          </View>
          {member.id === myId ? (
            <Pill tone="accent" label={t('community:you')} />
          ) : (
            amHost && <RemoveMemberButton readerId={member.id} name={nameOf(member.id)} />
          )}
        </View>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.control,
  },
  words: { flex: 1, gap: space.xxs },
});
