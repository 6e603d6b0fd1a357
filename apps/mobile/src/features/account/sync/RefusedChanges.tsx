import { newId } from '@rafta/logic/ids';
import type { Library, RefusedChange } from '@rafta/logic/sync';
import type { Change, FieldValues } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { useFormat } from '@/i18n/useFormat';
import { useLibraryValue } from '@/state/records';
import { save } from '@/state/save';
import { discardRefused, retryRefused, useSyncStatus } from '@/state/syncStatus';
import { showToast } from '@/state/toasts';
import { makeStyles } from '@/theme';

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

interface Props extends RefusedChange {
  onKeep: () => void;
  onDiscard: () => void;
}

function subjectOf(library: Library, { entity, entityId, set }: Change): string {
  const fields: FieldValues = { ...library.row(entity, entityId), ...set };
  const book = library.row('book', String(fields.bookId));
  return String(fields.title ?? fields.name ?? book?.title ?? '');
}

function RefusedChangeCard({ change, refused, onKeep, onDiscard }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const { errorMessage, formatDateTime } = useFormat();
  const styles = useStyles();
  const subject = useLibraryValue((library) => subjectOf(library, change));
  const text = String(change.set?.text ?? '');
  return (
    <Card>
      <Meta parts={[t(`entity.${change.entity}`), formatDateTime(change.at)]} />
      {subject !== '' && <Text variant="heading">{subject}</Text>}
      {text !== '' && <Text selectable>{text}</Text>}
      <Text variant="small" tone="warning">
        {errorMessage({ code: refused })}
      </Text>
      <View style={styles.actions}>
        {text !== '' && <Button compact label={t('keepAsNote')} onPress={onKeep} />}
        <Button compact variant="muted" label={t('discard')} onPress={onDiscard} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
