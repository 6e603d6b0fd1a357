import { useCallback } from 'react';
import { useFormat } from '@/i18n/useFormat';
import { wholeLibrary } from '../wholeLibrary';
import { planRestore, type Archive, type Restoring } from '@rafta/formats/archive';
import type { WritableEntity } from '@rafta/types';
import { sum, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { TopBar } from '@/components/layout/TopBar';
import { useTask } from '@/lib/scheduler';
import { useEntitlement } from '@/state/plan';
import { Introduction } from '@/components/text/Introduction';
import { restoreArchive } from './job/restoreArchive';
import { PlanNotice } from './preview/PlanNotice';
import { ReadingFile } from './ReadingFile';

const KINDS = [
  ['book', ['book']],
  ['furniture', ['room', 'bookcase', 'shelf']],
  ['writing', ['quote', 'note', 'review']],
  ['reading', ['read', 'readingSession']],
  ['loan', ['loan']],
  ['wishItem', ['wishItem']],
] as const;

interface Addition {
  kind: (typeof KINDS)[number][0] | 'covers' | 'other';
  count: number;
}

function additionsOf({ added, completed, covers }: Restoring): Addition[] {
  const named = KINDS.map(([kind, entities]) => ({
    kind,
    count: sumBy<WritableEntity>(entities, (entity) => added[entity] ?? 0),
  }));
  const other = completed + sum(Object.values(added)) - sumBy(named, ({ count }) => count);
  const additions: Addition[] = [
    ...named,
    { kind: 'covers', count: covers.length },
    { kind: 'other', count: other },
  ];
  return additions.filter(({ count }) => count > 0);
}

export function ArchivePreview({
  archive,
  onBack,
}: {
  archive: Archive;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation('importing');
  const { formatDateTime, formatNumber } = useFormat();
  const { plan } = useEntitlement();
  const prepare = useCallback(
    async () => planRestore(await wholeLibrary(), archive, plan),
    [archive, plan],
  );
  const { value: restoring } = useTask(prepare);
  if (!restoring) return <ReadingFile onCancel={onBack} />;

  const additions = additionsOf(restoring);
  return (
    <Screen
      header={<TopBar title={t('archive.title')} onBack={onBack} />}
      footer={
        <Button
          label={t('archive.confirm')}
          disabled={additions.length === 0}
          onPress={() => restoreArchive(archive)}
        />
      }
    >
      <Introduction
        title={t('archive.heading')}
        message={t('archive.made', { date: formatDateTime(archive.exportedAt) })}
      />
      <PlanNotice arriving={restoring.added.book ?? 0} withheld={restoring.booksWithheld} />
      {additions.length > 0 && (
        <SettingsGroup title={t('archive.adds')} note={t('archive.merges')}>
          {additions.map(({ kind, count }) => (
            <SettingsItem
              key={kind}
              label={t(`archive.kinds.${kind}`)}
              value={formatNumber(count)}
            />
          ))}
        </SettingsGroup>
      )}
      {additions.length > 0 && restoring.booksMatched > 0 && (
        <Notice message={t('archive.matched', { count: restoring.booksMatched })} />
      )}
      {additions.length + restoring.booksWithheld === 0 && (
        <Notice tone="success" message={t('archive.complete')} />
      )}
    </Screen>
  );
}
