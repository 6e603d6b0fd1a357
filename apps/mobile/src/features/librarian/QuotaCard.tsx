import { space } from '@rafta/tokens';
import type { Quota } from '@rafta/types/endpoints/librarian';
import type { TFunction } from 'i18next';
import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { ProgressRing } from '@/components/display/Progress';
import { Notice } from '@/components/feedback/Notice';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Card } from '@/components/layout/Card';
import { RowText } from '@/components/text/RowText';
import { Text } from '@/components/text/Text';
import { formatDateTime } from '@/i18n/format';
import { useNavigation } from '@/lib/navigation';
import { useLayout } from '@/theme';

export const usesLeft = (t: TFunction<'librarian'>, { period, remaining }: Quota): string =>
  t(`quota.${period}`, { count: remaining });

const nextReset = (t: TFunction<'librarian'>, { resetsAt }: Quota): string =>
  t('quota.resets', { date: formatDateTime(resetsAt).replace(/ 00:00$/, '') });

export function QuotaCard({ quota }: { quota: Quota }): ReactElement {
  const { t } = useTranslation('librarian');
  const { navigate } = useNavigation();
  const { fitsTwoColumns } = useLayout();
  return (
    <Card style={fitsTwoColumns && styles.row}>
      <View style={[styles.row, fitsTwoColumns && styles.fill]}>
        <ProgressRing value={quota.remaining / quota.limit} label={usesLeft(t, quota)}>
          <Text variant="title">{quota.remaining}</Text>
        </ProgressRing>
        <RowText label={usesLeft(t, quota)} description={nextReset(t, quota)} />
      </View>
      {quota.period === 'month' && (
        <Button
          compact
          variant="tinted"
          icon={Crown}
          label={t('quota.getMore')}
          onPress={() => navigate('Paywall')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  fill: { flex: 1 },
});

export function QuotaSpent({ quota }: { quota: Quota }): ReactElement {
  const { t } = useTranslation('librarian');
  const { navigate } = useNavigation();
  const upgrade = { label: t('quota.getMore'), onPress: () => navigate('Paywall') };
  useAnnouncement(t('quota.spent'));
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title={t('quota.spent')}
      message={nextReset(t, quota)}
      action={quota.period === 'month' ? upgrade : undefined}
    />
  );
}
