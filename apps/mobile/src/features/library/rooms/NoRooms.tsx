import { bookcaseSize } from '@rafta/tokens';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useNavigation } from '@/lib/navigation';
import { syncNow, useSyncStatus } from '@/state/syncStatus';
import { useTheme } from '@/theme';

/** A new device has no rooms until its first sync, which does not mean that the reader has none. */
export function NoRooms({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation(['library', 'common', 'shelf']);
  const { radius, space } = useTheme();
  const navigation = useNavigation();
  const phase = useSyncStatus((status) => (status.hasPulled ? 'synced' : status.phase));

  if (phase === 'synced') {
    return (
      <EmptyState
        icon={LibraryBig}
        title={t('empty.libraryTitle')}
        message={t('empty.library')}
        action={{ label: t('shelf:firstRoom'), onPress: onCreate }}
      >
        <Button
          compact
          variant="link"
          label={t('empty.bringList')}
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    );
  }
  if (phase === 'syncing') {
    return (
      <View
        role="progressbar"
        aria-label={t('common:loading')}
        style={{ gap: space.md, marginTop: space.section }}
      >
        <Skeleton height={bookcaseSize.bay} radius={radius.lg} />
        <Skeleton height={bookcaseSize.bay} radius={radius.lg} />
      </View>
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('empty.unsyncedTitle')}
      message={t('empty.unsynced')}
      action={{ label: t('common:retry'), onPress: syncNow }}
    >
      <Button variant="bare" label={t('shelf:create.room')} onPress={onCreate} />
    </EmptyState>
  );
}
