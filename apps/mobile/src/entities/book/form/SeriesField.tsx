import { MAX_SERIES_PER_BOOK, type SeriesEntry } from '@rafta/types';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { IconButton } from '@/components/controls/IconButton';
import { Field } from '@/components/forms/Field';
import { FieldError } from '@/components/forms/FieldError';
import { makeStyles } from '@/theme';
import { Suggestions } from './Suggestions';
import type { PickerProps } from './useBookForm';

const BLANK: SeriesEntry = { name: '', number: null };

export function SeriesField({
  label,
  value,
  onChange,
  error,
}: PickerProps<SeriesEntry[]>): ReactElement {
  const { t } = useTranslation('bookForm');
  const styles = useStyles();
  const [lastTyped, setLastTyped] = useState<string>();
  const rows = value.length > 0 ? value : [BLANK];

  function renderRow(row: SeriesEntry, index: number): ReactElement {
    const change = (part: Partial<SeriesEntry>): void =>
      onChange(rows.map((other, at) => (at === index ? { ...row, ...part } : other)));
    const rowLabel = index === 0 ? label : `${label} ${index + 1}`;
    return (
      <View key={index}>
        <View style={styles.row}>
          <Field
            label={rowLabel}
            value={row.name}
            onChangeText={(name) => {
              setLastTyped(name);
              change({ name });
            }}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
            style={styles.name}
            trailing={
              (row.name !== '' || index > 0) && (
                <IconButton
                  variant="bare"
                  icon={X}
                  label={t('series.remove', { name: row.name || rowLabel })}
                  onPress={() => onChange(rows.filter((_, at) => at !== index))}
                />
              )
            }
          />
          <Field
            label={t('series.number')}
            aria-label={`${rowLabel}: ${t('series.number')}`}
            value={row.number ?? ''}
            onChangeText={(number) => change({ number: number || null })}
            keyboardType="numbers-and-punctuation"
            autoComplete="off"
            style={styles.number}
          />
        </View>
        {lastTyped === row.name && (
          <Suggestions name="series" typed={row.name} onPick={(name) => change({ name })} />
        )}
      </View>
    );
  }

  return (
    <View>
      <View style={styles.rows}>
        {rows.map(renderRow)}
        <FieldError error={error} />
      </View>
      {rows.length < MAX_SERIES_PER_BOOK && rows.every(({ name }) => name) && (
        <ChipRow wrap>
          <Chip icon={Plus} label={t('series.add')} onPress={() => onChange([...rows, BLANK])} />
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  rows: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.md },
  name: { flex: 3 },
  number: { flex: 1 },
}));
