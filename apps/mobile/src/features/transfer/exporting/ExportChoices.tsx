import { isOwned } from '@rafta/logic/collection';
import Archive from 'lucide-react-native/icons/archive';
import Printer from 'lucide-react-native/icons/printer';
import Quote from 'lucide-react-native/icons/quote';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Meta } from '@/components/text/Meta';
import { Notice } from '@/components/feedback/Notice';
import { ProgressBar } from '@/components/display/Progress';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useCount, useRows } from '@/state/records';
import { useTheme } from '@/theme';
import { EXPORT_FILES, useExport } from './useExport';

const CHOICES = [
  { kind: 'archive', icon: Archive },
  { kind: 'table', icon: Table },
  { kind: 'inventory', icon: Printer },
  { kind: 'writings', icon: Quote },
] as const;

export function ExportChoices(): ReactElement {
  const { t } = useTranslation(['exporting', 'common']);
  const { accent } = useTheme();
  const { running, missingCovers, start, cancel } = useExport();
  const hasContent = {
    archive: true,
    table: useCount('book') > 0,
    inventory: useRows('book').some(isOwned),
    writings: useCount('quote') + useCount('note') + useCount('review') > 0,
  };
  const covers = running?.covers;
  const status = covers ? t('covers', covers) : t('preparing');

  return (
    <>
      <SettingsGroup title={t('group')} note={t('note')}>
        {CHOICES.map(({ kind, icon }) => (
          <SettingsItem
            key={kind}
            icon={icon}
            tone={kind === 'archive' ? 'accent' : undefined}
            label={t(kind)}
            description={running?.kind === kind ? status : t(`${kind}Hint`)}
            trailing={
              running?.kind === kind ? (
                <ActivityIndicator aria-hidden color={accent.text} />
              ) : (
                <Meta parts={EXPORT_FILES[kind].extension.toUpperCase()} />
              )
            }
            disabled={running !== null || !hasContent[kind]}
            onPress={running?.kind === kind ? undefined : () => start(kind)}
          >
            {running?.kind === kind && running.progress !== undefined && (
              <>
                <ProgressBar value={running.progress} label={status} />
                <Button compact variant="muted" label={t('common:cancel')} onPress={cancel} />
              </>
            )}
          </SettingsItem>
        ))}
      </SettingsGroup>
      {missingCovers > 0 && (
        <Notice tone="warning" message={t('coversMissing', { count: missingCovers })} />
      )}
    </>
  );
}
