import { BAR_TITLE_SCALE, size, space } from '@rafta/tokens';
import type { Profile } from '@rafta/types/endpoints/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { Card } from '@/components/layout/Card';
import { Figures } from '@/components/display/Figures';
import { Pill } from '@/components/display/Pill';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useMyId } from '@/state/session';

const TOTALS = ['books', 'finished', 'hours'] as const;

export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('community');
  const { formatNumber } = useFormat();
  const isMe = profile.id === useMyId();
  const formatRounded = (total: number): string => (total > 0 ? `${formatNumber(total)}+` : '<5');
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar seed={profile.id} size={size.avatarLarge} />
        <View style={styles.name}>
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            maxFontSizeMultiplier={BAR_TITLE_SCALE}
          >
            {profile.nickname}
          </Text>
          {isMe && <Pill tone="accent" label={t('you')} />}
          {profile.follower === 'accepted' && <Pill label={t('profile.followsYou')} />}
        </View>
      </View>
      <Figures
        items={TOTALS.map((key) => ({
          label: t(`profile.${key}`),
          value: formatRounded(profile.totals[key]),
        }))}
      />
      <Text variant="small" tone="muted">
        {t(isMe ? 'profile.own' : 'profile.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.control },
  name: { flex: 1, gap: space.xs },
});
