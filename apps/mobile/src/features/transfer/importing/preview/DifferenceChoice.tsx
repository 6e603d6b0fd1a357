import type { Difference, ImportedBook } from '@rafta/formats/importing';
import { isBookColumn, type BookDetails } from '@rafta/logic/books';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Tick } from '@/components/controls/Tick';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useBookNames } from '@/entities/book/useBookNames';
import { useDetailText } from '@/entities/book/useDetailText';
import { usePlaceText } from '@/entities/shelf/useLocationText';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles } from '@/theme';
import { namedPlaceText } from './namedPlaceText';
import { useFieldName } from './useFieldName';

interface Props {
  difference: Difference;
  book: Book;
  row: ImportedBook;
  takes: boolean;
  onChange: (takes: boolean) => void;
}

const MAX_VALUE_LINES = 5;

/** The library's value beside the file's. */
export function DifferenceChoice({ difference, book, row, takes, onChange }: Props): ReactElement {
  const { t } = useTranslation(['importing', 'book']);
  const styles = useStyles();
  const { field } = difference;
  const question = t('merge.differs', { field: useFieldName()(field) });
  const detailText = useDetailText();
  const { choiceNames } = useBookNames();
  const { formatPartialDate } = useFormat();
  const place = usePlaceText(book.id);

  function valueOf(details: BookDetails & Pick<Book, 'status'>, where: string, other = ''): string {
    if (field === 'place') return where;
    if (field === 'status') return t(`book:status.${details.status}`);
    if (field === 'stars') return t('merge.stars', { count: Number(other) });
    if (field === 'finishedOn') return formatPartialDate(other);
    if (field === 'format' || field === 'ownership')
      return choiceNames[field][details[field]] ?? '';
    return (isBookColumn(field) ? detailText(details, field) : other) || t('merge.empty');
  }

  const sides = [
    { isFile: false, value: valueOf(book, place, difference.mine) },
    { isFile: true, value: valueOf(row.details, namedPlaceText(t, row.place), difference.theirs) },
  ];
  return (
    <View style={styles.question}>
      <Text variant="small" tone="warning">
        {question}
      </Text>
      <View role="radiogroup" aria-label={`${book.title}: ${question}`} style={styles.sides}>
        {sides.map(({ isFile, value }) => (
          <Tappable
            key={String(isFile)}
            role="radio"
            aria-checked={isFile === takes}
            onPress={() => onChange(isFile)}
            style={[styles.side, isFile === takes && styles.chosen]}
          >
            <View style={styles.source}>
              <Meta parts={t(isFile ? 'merge.inFile' : 'merge.inLibrary')} />
              <Tick round checked={isFile === takes} />
            </View>
            <Text variant="smallStrong" numberOfLines={MAX_VALUE_LINES}>
              {value}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, tones }) => ({
  question: { gap: space.xs },
  sides: { flexDirection: 'row', gap: space.sm },
  side: {
    flex: 1,
    gap: space.xxs,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: tones.accent.line, backgroundColor: tones.accent.tint },
  source: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
