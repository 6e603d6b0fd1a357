import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { useNavigation } from '@/lib/navigation';
import { dismissOutcome, type Outcome } from './importJob';
import { UndoSheet } from './UndoSheet';

export function JobOutcome({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const run = 'run' in outcome ? outcome.run : undefined;
  const stopped = outcome.kind === 'stopped';
  const words =
    outcome.kind === 'imported'
      ? {
          title: t('job.imported', { count: outcome.count }),
          message: `${outcome.hasUnplaced ? t('job.unplaced') : ''} ${t('job.filling')}`.trim(),
        }
      : { title: t(`job.${outcome.kind}`), message: t(`job.${outcome.kind}Message`) };
  useAnnouncement(words.title);

  return (
    <Screen header={<TopBar title={t('title')} onBack={dismissOutcome} />}>
      <EmptyState
        icon={stopped ? CirclePause : CircleCheck}
        tone={stopped ? 'warning' : 'success'}
        {...words}
      >
        <Button label={t('job.seeBooks')} onPress={() => navigation.replace('Books')} />
        {run && <Button label={t('undo.action')} variant="bare" onPress={() => setAsking(true)} />}
      </EmptyState>
      {run && <UndoSheet run={run} visible={asking} onClose={() => setAsking(false)} />}
    </Screen>
  );
}
