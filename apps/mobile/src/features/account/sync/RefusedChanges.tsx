import { newId } from '@rafta/logic/ids';
import type { Change } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Section } from '@/components/layout/Section';
import { save } from '@/state/save';
import { discardRefused, retryRefused, useSyncStatus } from '@/state/syncStatus';
import { showToast } from '@/state/toasts';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { RefusedChangeCard } from './RefusedChangeCard';

const PAGE_SIZE = 25;

/** The changes that the server refused, each with its reason and a way to keep its text. */
export function RefusedChanges(): ReactElement {
  const { t } = useTranslation('sync');
  const entries = useSyncStatus(({ refusedChanges }) => refusedChanges);
  const [shown, setShown] = useState(PAGE_SIZE);
  const [keeping, setKeeping] = useState<Change>();
  const [discarding, setDiscarding] = useState<string[]>([]);

  async function keepAsNote(bookId: string): Promise<void> {
    if (!keeping) return;
    setKeeping(undefined);
    const set = { bookId, text: String(keeping.set?.text) };
    if (!(await save(() => [{ entity: 'note', entityId: newId(), set }]))) return;
    await discardRefused([keeping.id]);
    showToast(t('kept'), { tone: 'success' });
  }

  const discardAll = (): void => setDiscarding(entries.map(({ change }) => change.id));
  return (
    <>
      {entries.length > 0 && (
        <Section title={t('refusedTitle')} action={{ label: t('discardAll'), onPress: discardAll }}>
          <Button variant="muted" label={t('retryAll')} onPress={retryRefused} />
          {entries.slice(0, shown).map((entry) => (
            <RefusedChangeCard
              key={entry.change.id}
              {...entry}
              onKeep={() => setKeeping(entry.change)}
              onDiscard={() => setDiscarding([entry.change.id])}
            />
          ))}
          {entries.length > shown && (
            <Button
              variant="bare"
              label={t('showMore')}
              onPress={() => setShown(shown + PAGE_SIZE)}
            />
          )}
        </Section>
      )}
      <BookPickerSheet
        visible={keeping !== undefined}
        title={t('chooseBook')}
        onClose={() => setKeeping(undefined)}
        onPick={(book) => void keepAsNote(book.id)}
      />
      <ConfirmSheet
        destructive
        visible={discarding.length > 0}
        title={t('discardTitle', { count: discarding.length || 1 })}
        message={t('discardMessage')}
        confirmLabel={t('discard')}
        onClose={() => setDiscarding([])}
        onConfirm={() => discardRefused(discarding).then(() => setDiscarding([]))}
      />
    </>
  );
}
