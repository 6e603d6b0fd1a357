import type { Entry } from '@rafta/formats/importing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { Pill } from '@/components/display/Pill';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { Tick } from '@/components/controls/Tick';
import { Icon } from '@/components/text/Icon';
import { TONE_ICONS } from '@/components/feedback/toneIcons';
import { makeStyles, useTheme } from '@/theme';
import { StatusPill } from '@/entities/book/StatusPill';
import { useLocationText } from '@/entities/shelf/useLocationText';

interface Props {
  entry: Entry;
  /** The library's book that matches this row. */
  existingBookId: string | undefined;
  chosen: boolean;
  onChange: (chosen: boolean) => void;
}

export function EntryRow({ entry, existingBookId, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation('importing');
  const { size, tones } = useTheme();
  const styles = useStyles();
  const { book, row } = entry;
  const rowNumber = <Meta parts={t('row', { row })} />;
  const problems = entry.problems.map(({ cause, value }, index) => (
    <Text key={index} variant="small" tone={book ? 'warning' : 'default'}>
      {t(`problems.${cause}`, { value })}
    </Text>
  ));

  if (!book) {
    return (
      <View accessible style={styles.row}>
        <Icon icon={TONE_ICONS.danger} size={size.check} color={tones.danger.text} />
        <View style={styles.words}>
          {rowNumber}
          {problems}
        </View>
        <Pill label={t('preview.skipped')} tone="danger" />
      </View>
    );
  }
  const { title, authors, status } = book.details;
  return (
    <Tappable
      role="checkbox"
      aria-checked={chosen}
      onPress={() => onChange(!chosen)}
      style={styles.row}
    >
      <Tick checked={chosen} />
      <View style={styles.words}>
        {rowNumber}
        <Text variant="bodyStrong" tone={chosen ? 'default' : 'muted'} numberOfLines={2}>
          {title}
        </Text>
        <Detail text={authors.join(', ')} />
        {existingBookId ? (
          <BookLocation bookId={existingBookId} />
        ) : (
          <Detail
            text={Object.values(book.place ?? {})
              .filter(Boolean)
              .join(' › ')}
          />
        )}
        {problems}
      </View>
      {existingBookId ? (
        <Pill label={t(chosen ? 'preview.anotherCopy' : 'preview.here')} />
      ) : (
        <StatusPill status={status} />
      )}
    </Tappable>
  );
}

function Detail({ text }: { text: string }): ReactElement | null {
  return text ? (
    <Text variant="small" tone="muted" numberOfLines={1}>
      {text}
    </Text>
  ) : null;
}

function BookLocation({ bookId }: { bookId: string }): ReactElement {
  return <Detail text={useLocationText(bookId)} />;
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: size.border,
    borderColor: colors.border,
  },
  words: { flex: 1, gap: space.xxs },
}));
