import { space } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Figures } from '@/components/display/Figures';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useCount } from '@/state/records';
import { useMyId } from '@/state/session';
import { HousePicture } from './HousePicture';
import { useMemberName, type KnownMember } from './useHousehold';

interface Props {
  members: readonly KnownMember[];
  /** Buttons, at the foot. */
  children: ReactNode;
}

export function HouseholdCard({ members, children }: Props): ReactElement {
  const { t } = useTranslation('household');
  const { formatList, formatNumber } = useFormat();
  const myId = useMyId();
  const nameOf = useMemberName(members);
  const ids = members.map(({ id }) => id);
  const livesAlone = members.length === 0;
  const figures = [
    ['readers', members.length],
    ['books', useCount('book')],
    ['rooms', useCount('room')],
  ] as const;

  return (
    <Card style={styles.card}>
      <HousePicture readerIds={livesAlone ? [myId] : ids} />
      <View style={styles.stack}>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {livesAlone ? t('alone.title') : formatList(ids.map(nameOf))}
        </Text>
        {livesAlone && (
          <Text tone="muted" align="center">
            {t('alone.text')}
          </Text>
        )}
      </View>
      {!livesAlone && (
        <Figures
          items={figures.map(([key, count]) => ({
            label: t(`figures.${key}`, { count }),
            value: formatNumber(count),
          }))}
        />
      )}
      <View style={styles.stack}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, paddingTop: space.xxl },
  stack: { gap: space.sm },
});
