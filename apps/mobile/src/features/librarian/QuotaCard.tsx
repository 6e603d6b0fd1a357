import { space } from '@rafta/tokens';
import type { Quota } from '@rafta/types/endpoints/librarian';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { ProgressRing } from '@/components/display/Progress';
import { RowText } from '@/components/text/RowText';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { useLayout } from '@/theme';
import { nextReset, usesLeft } from './quotaText';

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
