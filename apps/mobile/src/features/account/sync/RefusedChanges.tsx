import { newId } from '@rafta/logic/ids';
import { listRefusals, type RefusedAction } from '@rafta/logic/sync';
import type { Change } from '@rafta/types';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Text } from '@/components/text/Text';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { useLibrary, useLoaded } from '@/state/records';
import { save } from '@/state/save';
import { discardRefused, retryRefused, useSyncStatus } from '@/state/syncStatus';
import { showToast } from '@/state/toasts';
import { KindCounts, RefusalCard } from './RefusalCard';
import { useActionTitle } from './useActionText';

const MAX_NAMED_DISCARDS = 6;

/** The changes that the server refused, by reason, with a way to keep their text. */
export function RefusedChanges(): ReactElement {
  const { t } = useTranslation('refusals');
  const library = useLibrary();
  const isLoaded = useLoaded();
  const entries = useSyncStatus(({ refusedChanges }) => refusedChanges);
  const causes = useMemo(() => listRefusals(library, entries), [library, entries]);
  const [keeping, setKeeping] = useState<Change>();
  const [discarding, setDiscarding] = useState({ visible: false, actions: [] as RefusedAction[] });
  const askToDiscard = (actions: RefusedAction[]): void =>
    setDiscarding({ visible: true, actions });

  async function keepAsNote(bookId: string): Promise<void> {
    if (!keeping) return;
    setKeeping(undefined);
    const set = { bookId, text: String(keeping.set?.text) };
    if (!(await save(() => [{ entity: 'note', entityId: newId(), set }]))) return;
    await discardRefused([keeping.id]);
    showToast(t('kept'), { tone: 'success' });
  }

  const discardAll = (): void => askToDiscard(causes.flatMap(({ groups }) => groups.flat()));
  return (
    <>
      {isLoaded && causes.length > 0 && (
        <Section title={t('title')} action={{ label: t('discardAll'), onPress: discardAll }}>
          {causes.map((cause) => (
            <RefusalCard
              key={cause.code}
              cause={cause}
              isOnly={causes.length === 1}
              onKeep={setKeeping}
              onDiscard={askToDiscard}
            />
          ))}
          <Button variant="muted" label={t('retryAll')} onPress={retryRefused} />
        </Section>
      )}
      <BookPickerSheet
        visible={keeping !== undefined}
        title={t('chooseBook')}
        onClose={() => setKeeping(undefined)}
        onPick={(book) => void keepAsNote(book.id)}
      />
      <DiscardSheet
        {...discarding}
        onClose={() => setDiscarding({ ...discarding, visible: false })}
      />
    </>
  );
}

interface DiscardProps {
  actions: RefusedAction[];
  visible: boolean;
  onClose: () => void;
}

function DiscardSheet({ actions, ...sheet }: DiscardProps): ReactElement {
  const { t } = useTranslation('refusals');
  const titleOf = useActionTitle();
  const count = actions.length;
  return (
    <ConfirmSheet
      {...sheet}
      destructive
      title={t('discardTitle', { count })}
      message={t('discardMessage', { count })}
      confirmLabel={t('discard')}
      onConfirm={() =>
        discardRefused(actions.flatMap(({ changeIds }) => changeIds)).then(sheet.onClose)
      }
    >
      <Card>
        {count > MAX_NAMED_DISCARDS ? (
          <KindCounts actions={actions} />
        ) : (
          actions.map((action) => <Text key={action.change.id}>{titleOf(action)}</Text>)
        )}
      </Card>
    </ConfirmSheet>
  );
}
