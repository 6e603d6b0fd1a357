import type { TFunction } from 'i18next';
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
import { countsText } from './countsText';
import { dismissOutcome, type Outcome } from './importJob';
import { undoRestore } from './restoreArchive';
import { UndoSheet } from './UndoSheet';

function wordsOf(t: TFunction<'importing'>, outcome: Outcome): { title: string; message: string } {
  if (outcome.kind === 'highlights') {
    const { counts, newBooks } = outcome;
    const added = countsText(t, { ...counts, known: 0 });
    const sentences = [
      added && `${added}.`,
      newBooks > 0 && t('highlights.ebooksAdded', { count: newBooks }),
      t('highlights.again'),
    ];
    return { title: t('highlights.done'), message: sentences.filter(Boolean).join(' ') };
  }
  if (outcome.kind !== 'imported') {
    return { title: t(`job.${outcome.kind}`), message: t(`job.${outcome.kind}Message`) };
  }
  const { count, completed, hasUnplaced } = outcome;
  const completion = t('job.completed', { count: completed });
  if (count === 0) return { title: completion, message: t('job.completedMessage') };
  const sentences = [
    completed > 0 && `${completion}.`,
    hasUnplaced && t('job.unplaced'),
    t('job.filling'),
  ];
  return { title: t('job.imported', { count }), message: sentences.filter(Boolean).join(' ') };
}

export function JobOutcome({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const run = 'run' in outcome ? outcome.run : undefined;
  const stopped = outcome.kind === 'stopped';
  const words = wordsOf(t, outcome);
  useAnnouncement(words.title);

  return (
    <Screen header={<TopBar title={t('title')} onBack={dismissOutcome} />}>
      <EmptyState
        icon={stopped ? CirclePause : CircleCheck}
        tone={stopped ? 'warning' : 'success'}
        {...words}
      >
        {outcome.kind === 'highlights' ? (
          <Button label={t('highlights.seeQuotes')} onPress={() => navigation.replace('Quotes')} />
        ) : (
          <Button label={t('job.seeBooks')} onPress={() => navigation.replace('Books')} />
        )}
        {run && <Button label={t('undo.action')} variant="bare" onPress={() => setAsking(true)} />}
        {outcome.kind === 'restored' && (
          <Button
            label={t('undo.restore')}
            variant="bare"
            onPress={() => undoRestore(outcome.revisions, outcome.coveredIds)}
          />
        )}
      </EmptyState>
      {run && <UndoSheet run={run} visible={asking} onClose={() => setAsking(false)} />}
    </Screen>
  );
}
