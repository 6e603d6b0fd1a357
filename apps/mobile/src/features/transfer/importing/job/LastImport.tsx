import dayjs from 'dayjs';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useFormat } from '@/i18n/useFormat';
import { useNow } from '@/lib/useNow';
import { useRows } from '@/state/records';
import { useSession } from '@/state/session';
import { useRecentImports } from './recentImports';
import { UndoSheet } from './UndoSheet';

/** The latest import can be undone for a day. */
export function LastImport(): ReactElement | null {
  const { t } = useTranslation('importing');
  const { formatDateTime } = useFormat();
  const [asking, setAsking] = useState(false);
  const run = useRecentImports(({ runs }) => runs.at(-1));
  const books = useRows('book');
  const userId = useSession(({ user }) => user?.id);
  const now = useNow(60_000);
  if (!run || run.undone || dayjs(now).diff(run.startedAt, 'day') > 0) return null;
  if (run.userId !== userId && !books.some(({ id }) => id.startsWith(run.idPrefix))) return null;
  return (
    <>
      <SettingsGroup title={t('undo.group')}>
        <SettingsItem
          icon={Undo2}
          label={t('undo.action')}
          description={formatDateTime(run.startedAt)}
          onPress={() => setAsking(true)}
        />
      </SettingsGroup>
      <UndoSheet run={run} visible={asking} onClose={() => setAsking(false)} />
    </>
  );
}
