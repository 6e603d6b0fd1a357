import {
  isAdded,
  isMerged,
  takesFromFile,
  withVerdict,
  type Choice,
  type Entry,
  type ImportedBook,
  type Preview,
} from '@rafta/formats/importing';
import type { Book } from '@rafta/types';
import Check from 'lucide-react-native/icons/check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { Meta } from '@/components/text/Meta';
import { Pill } from '@/components/display/Pill';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { Tick } from '@/components/controls/Tick';
import { Icon } from '@/components/text/Icon';
import { TONE_ICONS } from '@/components/feedback/toneIcons';
import { makeStyles, useTheme } from '@/theme';
import { StatusPill } from '@/entities/book/StatusPill';
import { seriesLabel } from '@/entities/book/useDetailText';
import { useLocationText } from '@/entities/shelf/useLocationText';
import { DifferenceChoice } from './DifferenceChoice';
import { namedPlaceText } from './namedPlaceText';
import { useFieldName } from './useFieldName';

interface Props {
  entry: Entry;
  preview: Preview;
  choice: Choice;
  onChange: (choice: Choice) => void;
}

type BookProps = Props & { book: ImportedBook };

const withRow = (choice: Choice, { row }: Entry, adds: boolean | undefined): Choice => ({
  ...choice,
  byRow: new Map(choice.byRow).set(row, adds),
});

export function EntryRow(props: Props): ReactElement {
  const { entry, preview } = props;
  const styles = useStyles();
  const existing = preview.alreadyHere.get(entry);
  return (
    <View style={styles.entry}>
      {!entry.book && <SkippedRow entry={entry} />}
      {entry.book && !existing && <NewRow {...props} book={entry.book} />}
      {entry.book && existing && <ExistingRow {...props} book={entry.book} existing={existing} />}
    </View>
  );
}

function SkippedRow({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation('importing');
  const { size, tones } = useTheme();
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Icon icon={TONE_ICONS.danger} size={size.check} color={tones.danger.text} />
      <RowWords entry={entry} chosen={false} />
      <Pill label={t('preview.skipped')} tone="danger" />
    </View>
  );
}

function NewRow({ entry, book, preview, choice, onChange }: BookProps): ReactElement {
  const { t } = useTranslation(['importing', 'shelf']);
  const styles = useStyles();
  const chosen = isAdded(preview, choice, entry);
  const { details, place, loan } = book;
  return (
    <Tappable
      role="checkbox"
      aria-checked={chosen}
      onPress={() => onChange(withRow(choice, entry, !chosen))}
      style={styles.row}
    >
      <Tick checked={chosen} />
      <RowWords entry={entry} chosen={chosen}>
        <Detail text={details.series.map(seriesLabel).join(', ')} />
        <Detail text={namedPlaceText(t, place)} />
        {loan?.state === 'out' && <Detail text={t('shelf:lentTo', { name: loan.borrowerName })} />}
      </RowWords>
      <StatusPill status={details.status} />
    </Tappable>
  );
}

function ExistingRow(props: BookProps & { existing: Book }): ReactElement {
  const { entry, book, existing, preview, choice, onChange } = props;
  const { t } = useTranslation('importing');
  const { size } = useTheme();
  const styles = useStyles();
  const fieldName = useFieldName();
  const location = useLocationText(existing.id);
  const merge = choice.completes ? preview.merges.get(entry) : undefined;
  const completes = isMerged(preview, choice, entry);
  const addsCopy = isAdded(preview, choice, entry);
  const { gains = [], differences = [] } = (completes && merge) || {};
  const summary = (
    <>
      <RowWords entry={entry} chosen={completes || addsCopy}>
        <Detail text={location} />
        {gains.length > 0 && (
          <Text variant="small" tone="success">
            {t('merge.gains', { names: gains.map(fieldName).join(', ') })}
          </Text>
        )}
      </RowWords>
      <Pill label={t('preview.here')} />
    </>
  );
  return (
    <>
      {merge ? (
        <Tappable
          role="checkbox"
          aria-checked={completes}
          onPress={() => onChange(withRow(choice, entry, completes ? false : undefined))}
          style={styles.row}
        >
          <Tick checked={completes} />
          {summary}
        </Tappable>
      ) : (
        <View accessible style={styles.row}>
          <Icon icon={Check} size={size.check} />
          {summary}
        </View>
      )}
      <View style={styles.choices}>
        {differences.map((difference) => (
          <DifferenceChoice
            key={difference.field}
            difference={difference}
            book={existing}
            row={book}
            takes={takesFromFile(choice, existing.id, difference.field)}
            onChange={(takes) =>
              onChange(withVerdict(choice, difference.field, takes, existing.id))
            }
          />
        ))}
        <View style={styles.copy}>
          <Chip
            role="checkbox"
            icon={addsCopy ? Check : CopyPlus}
            label={t('preview.anotherCopy')}
            aria-label={`${t('preview.anotherCopy')}: ${book.details.title}`}
            selected={addsCopy}
            onPress={() => onChange(withRow(choice, entry, addsCopy ? undefined : true))}
          />
        </View>
      </View>
    </>
  );
}

interface RowWordsProps {
  entry: Entry;
  chosen: boolean;
  children?: ReactNode;
}

function RowWords({
  entry: { row, book, problems },
  chosen,
  children,
}: RowWordsProps): ReactElement {
  const { t } = useTranslation('importing');
  const styles = useStyles();
  return (
    <View style={styles.words}>
      <Meta parts={t('row', { row })} />
      {book && (
        <Text variant="bodyStrong" tone={chosen ? 'default' : 'muted'} numberOfLines={2}>
          {book.details.title}
        </Text>
      )}
      <Detail text={book?.details.authors.join(', ') ?? ''} />
      {children}
      {problems.map(({ cause, value }, index) => (
        <Text key={index} variant="small" tone={book ? 'warning' : 'default'}>
          {t(`problems.${cause}`, { value })}
        </Text>
      ))}
    </View>
  );
}

function Detail({ text }: { text: string }): ReactElement | null {
  return text ? (
    <Text variant="small" tone="muted" numberOfLines={2}>
      {text}
    </Text>
  ) : null;
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  entry: { borderBottomWidth: size.border, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: space.xxs },
  choices: { gap: space.sm, paddingLeft: size.check + space.md, paddingBottom: space.xs },
  copy: { flexDirection: 'row' },
}));
