import Archive from 'lucide-react-native/icons/archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';
import { useSyncStatus } from '@/state/syncStatus';
import { Introduction } from '../Introduction';
import { LastImport } from './job/LastImport';

export function ImportStart({ onChoose }: { onChoose: () => unknown }): ReactElement {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  // Until then, books that the reader already has would look new.
  const hasPulled = useSyncStatus((status) => status.hasPulled);
  return (
    <Screen
      header={<TopBar title={t('title')} onBack={() => navigation.goBack()} />}
      footer={
        <Button
          label={t('start.choose')}
          icon={FolderOpen}
          disabled={!hasPulled}
          onPress={onChoose}
        />
      }
    >
      <Introduction title={t('start.title')} message={t('start.message')} />
      <SettingsGroup title={t('start.sources')} note={t('start.privacy')}>
        <SettingsItem icon={LibraryBig} label={t('start.apps')} description={t('start.appNames')} />
        <SettingsItem icon={Table} label={t('start.sheet')} description={t('start.sheetHint')} />
        <SettingsItem
          icon={Archive}
          label={t('start.archive')}
          description={t('start.archiveHint')}
        />
      </SettingsGroup>
      <LastImport />
      {!hasPulled && <Notice message={t('start.notSynced')} />}
    </Screen>
  );
}
