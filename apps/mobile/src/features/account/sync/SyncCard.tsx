import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { IconTile } from '@/components/text/IconTile';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/lib/useNow';
import { useLateWork } from '@/state/lateWork';
import { syncNow, useSyncStatus } from '@/state/syncStatus';
import { makeStyles } from '@/theme';
import { useSyncSummary } from './SyncSummary';

export function SyncCard(): ReactElement {
  const { t } = useTranslation('sync');
  const { errorMessage, formatRelative } = useFormat();
  const styles = useStyles();
  const { icon, tone, label, state } = useSyncSummary();
  const { phase, failure, waiting, refused, syncedAt, hasPulled } = useSyncStatus();
  const hasLateWork = useLateWork(({ found }) => found.length > 0);
  const now = useNow(10_000);
  const sentences = [
    state === 'synced' && t('allSynced'),
    state === 'syncing' && !hasPulled && t('fetching'),
    phase === 'offline' && hasPulled && t('worksOffline'),
    (phase === 'failed' || (phase === 'offline' && !hasPulled)) && errorMessage(failure),
    hasLateWork && t('lateWork'),
    waiting > 0 && t('waiting', { count: waiting }),
    refused > 0 && t('refusedCount', { count: refused }),
  ];
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="subtitle">{label}</Text>
          {syncedAt !== undefined && (
            <Meta
              parts={[t('lastSynced', { when: formatRelative(syncedAt, Math.max(now, syncedAt)) })]}
            />
          )}
        </View>
      </View>
      <Text tone="muted">{sentences.filter(Boolean).join(' ')}</Text>
      <Button variant="muted" label={t('syncNow')} onPress={syncNow} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
}));
