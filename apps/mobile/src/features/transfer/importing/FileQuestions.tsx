import { readDate, type BlankPlaces, type DateOrder, type Sheet } from '@rafta/formats/importing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { RowText } from '@/components/text/RowText';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';
import { ENCODINGS, type Encoding, type ReadFile } from './useChosenFile';

interface Props<Answer> {
  title: string;
  message: string;
  answers: readonly { value: Answer; label: string }[];
  answer: Answer | undefined;
  onAnswer: (answer: Answer) => void;
}

/** A question about the file. It stays once answered, so that the answer can be changed. */
function Question<Answer extends string>(props: Props<Answer>): ReactElement {
  const { title, message, answers, answer, onAnswer } = props;
  const styles = useStyles();
  return (
    <Card tone={answer ? undefined : 'warning'} style={styles.card}>
      <View style={styles.words}>
        <RowText label={title} description={message} />
      </View>
      <ChipRow wrap label={title}>
        {answers.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

interface DateQuestionProps {
  /** A date in the file that is valid both day first and month first. */
  sample: string;
  order: DateOrder | undefined;
  onChoose: (order: DateOrder) => void;
}

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

export function DateQuestion({ sample, order, onChoose }: DateQuestionProps): ReactElement {
  const { t } = useTranslation('importing');
  const { formatDate } = useFormat();
  const readings = readDate(sample);
  return (
    <Question
      title={t('dates.title', { sample })}
      message={t('dates.message')}
      answers={ORDERS.map((value) => ({ value, label: formatDate(readings[value]) }))}
      answer={order}
      onAnswer={onChoose}
    />
  );
}

interface PlaceQuestionProps {
  /** The first book that has no place of its own. */
  sample: string;
  answer: BlankPlaces | undefined;
  onAnswer: (answer: BlankPlaces) => void;
}

const BLANK_PLACES: BlankPlaces[] = ['asAbove', 'unplaced'];

export function PlaceQuestion({ sample, ...answering }: PlaceQuestionProps): ReactElement {
  const { t } = useTranslation('importing');
  return (
    <Question
      title={t('places.title')}
      message={t('places.message', { title: sample })}
      answers={BLANK_PLACES.map((value) => ({ value, label: t(`places.${value}`) }))}
      {...answering}
    />
  );
}

interface EncodingQuestionProps {
  file: ReadFile;
  /** Text of the file with letters that could not be read. */
  sample: string | undefined;
  onAnswer: (encoding: Encoding) => void;
}

export function EncodingQuestion({
  file,
  sample,
  onAnswer,
}: EncodingQuestionProps): ReactElement | null {
  const { t } = useTranslation('importing');
  if (!sample && !file.encoding) return null;
  return (
    <Question
      title={t(file.encoding ? 'encoding.answered' : 'encoding.title')}
      message={file.encoding ? t('encoding.check') : t('encoding.message', { sample })}
      answers={ENCODINGS.map((value) => ({ value, label: t(`encoding.${value}`) }))}
      answer={file.encoding}
      onAnswer={onAnswer}
    />
  );
}

interface SheetChipsProps {
  sheets: readonly Sheet[];
  chosen: Sheet;
  onChoose: (sheet: Sheet) => void;
}

/** A workbook is imported one sheet at a time. */
export function SheetChips({ sheets, chosen, onChoose }: SheetChipsProps): ReactElement | null {
  const { t } = useTranslation('importing');
  if (sheets.length < 2) return null;
  return (
    <Section title={t('columns.sheet')}>
      <ChipRow wrap label={t('columns.sheet')}>
        {sheets.map((sheet) => (
          <Chip
            key={sheet.name}
            label={sheet.name}
            selected={sheet === chosen}
            onPress={() => onChoose(sheet)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xs, paddingBottom: space.sm },
  words: { flexDirection: 'row' },
}));
