import Archive from 'lucide-react-native/icons/archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Highlighter from 'lucide-react-native/icons/highlighter';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useNavigation } from '@/lib/navigation';
import { useSyncStatus } from '@/state/syncStatus';
import { Introduction } from '@/components/text/Introduction';
import { ArchivePreview } from './ArchivePreview';
import { FileRefused } from './FileRefused';
import { HighlightImport } from './HighlightImport';
import { LastImport } from './job/LastImport';
import { ReadingFile } from './ReadingFile';
import { TableImport } from './TableImport';
import type { ChosenFile } from './useChosenFile';

/** The steps from choosing a file to its preview. None of them saves anything. */
export function ImportStage(chosen: ChosenFile): ReactElement {
  const { stage, choose, close } = chosen;
  if (stage.step === 'none') return <ImportStart onChoose={choose} />;
  if (stage.step === 'reading') return <ReadingFile progress={stage.progress} onCancel={close} />;
  if (stage.step === 'failed') return <FileRefused error={stage.error} chosen={chosen} />;
  const { file } = stage;
  const { content } = file;
  switch (content.kind) {
    case 'archive':
      return <ArchivePreview archive={content.archive} onBack={close} />;
    case 'highlights':
      return <HighlightImport file={file} highlights={content.highlights} chosen={chosen} />;
    case 'table':
      return <TableImport file={file} sheets={content.sheets} chosen={chosen} />;
  }
}

function ImportStart({ onChoose }: { onChoose: () => unknown }): ReactElement {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  // Before the first pull, books that the reader already has would look new.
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
          icon={Highlighter}
          label={t('highlights.source')}
          description={t('highlights.sourceHint')}
        />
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
