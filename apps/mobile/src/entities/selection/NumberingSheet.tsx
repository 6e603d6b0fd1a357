import { parseBookField, typedNumber } from '@rafta/logic/books';
import { MAX_SERIES_NUMBER, numberSeries } from '@rafta/logic/bulk';
import type { Book } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Checkbox } from '@/components/controls/Checkbox';
import { Field } from '@/components/forms/Field';
import { Card } from '@/components/layout/Card';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { Suggestions } from '@/entities/book/form/Suggestions';
import { makeStyles } from '@/theme';
import { saveBulkEdit, type BulkSheetProps } from './saveBulkEdit';

const MAX_PREVIEWED = 50;

interface Draft {
  typedName?: string;
  typedFirst: string;
  reversed: boolean;
}
const UNTOUCHED: Draft = { typedFirst: '1', reversed: false };

const sharedSeries = (books: readonly Book[]): string | undefined =>
  books[0]?.series.find(({ name }) =>
    books.every(({ series }) => series.some((entry) => entry.name === name)),
  )?.name;

export function NumberingSheet({ books, ...sheet }: BulkSheetProps): ReactElement {
  const { t } = useTranslation(['selection', 'bookForm', 'common']);
  const styles = useStyles();
  const [draft, setDraft] = useState(UNTOUCHED);
  const { typedFirst, reversed } = draft;
  const typedName = draft.typedName ?? sharedSeries(books) ?? '';
  const setName = (text: string): void => setDraft({ ...draft, typedName: text });

  const { set, error } = parseBookField('series', [{ name: typedName, number: null }]);
  const name = set?.series?.[0]?.name;
  const first = typedNumber(typedFirst) ?? NaN;
  const fits = first >= 0 && first + books.length - 1 <= MAX_SERIES_NUMBER;
  const ordered = reversed ? [...books].reverse() : books;

  async function apply(): Promise<void> {
    const edit = numberSeries(
      ordered.map(({ id }) => id),
      name ?? '',
      first,
    );
    if (await saveBulkEdit(books, edit)) sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      title={t('numbering.title')}
      dirty={Boolean(draft.typedName)}
      onHidden={() => setDraft(UNTOUCHED)}
      footer={<BusyButton label={t('common:save')} disabled={!name || !fits} onPress={apply} />}
    >
      <View>
        <View style={styles.row}>
          <Field
            label={t('bookForm:field.series')}
            value={typedName}
            onChangeText={setName}
            error={
              error &&
              t(error === 'too_big' ? 'bookForm:error.tooLong' : 'bookForm:error.unsavable')
            }
            autoCapitalize="words"
            autoCorrect={false}
            style={styles.wide}
          />
          <Field
            label={t('numbering.first')}
            value={typedFirst}
            onChangeText={(text) => setDraft({ ...draft, typedFirst: text })}
            error={fits ? undefined : t('numbering.badFirst')}
            inputMode="numeric"
            style={styles.narrow}
          />
        </View>
        {draft.typedName !== undefined && (
          <Suggestions name="series" typed={typedName} onPick={setName} />
        )}
      </View>
      {books.length > 1 && (
        <Checkbox
          label={t('numbering.reverse')}
          checked={reversed}
          onChange={(checked) => setDraft({ ...draft, reversed: checked })}
        />
      )}
      <Card testID="numbering" style={styles.preview}>
        {ordered.slice(0, MAX_PREVIEWED).map(({ id, title }, index) => (
          <View key={id} style={styles.row}>
            <Text variant="number" tone="accent" align="right" style={styles.number}>
              {fits ? first + index : '–'}
            </Text>
            <Text numberOfLines={2} style={styles.wide}>
              {title}
            </Text>
          </View>
        ))}
        {books.length > MAX_PREVIEWED && (
          <Text variant="small" tone="muted">
            {t('numbering.more', { count: books.length - MAX_PREVIEWED })}
          </Text>
        )}
      </Card>
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.md },
  wide: { flex: 5 },
  narrow: { flex: 2 },
  preview: { gap: space.sm },
  number: { minWidth: space.xl },
}));
