import { countHidden, countKinds, replacesReview, type TrashItem } from '@rafta/logic/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { SideBySide } from '@/components/layout/SideBySide';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useCountsText } from '@/entities/useCountsText';
import { currentLibrary } from '@/state/records';
import { purgeItems, restoreItems } from './actions';

/** Fixed when the sheet opens, so that nothing which arrives meanwhile goes uncounted. */
interface Question {
  action: 'restore' | 'purge';
  items: readonly TrashItem[];
  things: string;
}

/** Restore all, and Empty. */
export function TrashActions({ items }: { items: readonly TrashItem[] }): ReactElement {
  const { t } = useTranslation('trash');
  const countsText = useCountsText();
  const [question, setQuestion] = useState<Question>();
  const action = question?.action ?? 'purge';
  const close = (): void => setQuestion(undefined);

  function askToRestore(): void {
    // Among other things, an old review would push out the present one unnoticed.
    const wanted = items.filter((item) => !replacesReview(currentLibrary(), item));
    const restored = wanted.length > 0 ? wanted : items;
    setQuestion({ action: 'restore', items: restored, things: countsText(countKinds(restored)) });
  }
  function askToPurge(): void {
    setQuestion({ action: 'purge', items, things: countsText(countHidden(currentLibrary())) });
  }
  async function confirm(): Promise<void> {
    const asked = question?.items ?? [];
    await (action === 'purge' ? purgeItems(asked) : restoreItems(asked, t('restore.done')));
    close();
  }
  return (
    <>
      <SideBySide>
        <Button half variant="muted" label={t('restore.all')} onPress={askToRestore} />
        <Button half variant="muted" label={t('purge.all')} onPress={askToPurge} />
      </SideBySide>
      <ConfirmSheet
        destructive={action === 'purge'}
        visible={question !== undefined}
        onClose={close}
        title={t(`${action}.allTitle`)}
        message={t(`${action}.allMessage`, { things: question?.things })}
        confirmLabel={t(action === 'purge' ? 'purge.confirm' : 'restore.action')}
        onConfirm={confirm}
      />
    </>
  );
}
