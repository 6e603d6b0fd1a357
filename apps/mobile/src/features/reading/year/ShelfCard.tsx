import { type YearSummary } from '@rafta/logic/reading';
import { fillShelves, SPINE_HEIGHT, spineOf } from '@rafta/logic/shelving';
import { bookcaseSize, woods } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { makeStyles, useTheme } from '@/theme';
import { SpineFace } from '@/entities/shelf/SpineFace';
import { YearCard } from './YearCard';

const MAX_SHELVES = 5;

export function ShelfCard({ year, books }: YearSummary): ReactElement | null {
  const { t } = useTranslation('year');
  const { size, space } = useTheme();
  const styles = useStyles();
  if (books.length === 0) return null;
  const shelves = fillShelves(books, size.message - 2 * space.xxl).slice(0, MAX_SHELVES);
  const leftOut = books.length - shelves.flat().length;
  return (
    <YearCard kind="shelf" year={year}>
      <View style={styles.shelves}>
        {shelves.map((shelf, index) => (
          <View key={index} style={styles.shelf}>
            {shelf.map((book) => (
              <SpineFace key={book.id} title={book.title} look={spineOf(book)} />
            ))}
          </View>
        ))}
        {leftOut > 0 && <Meta parts={t('more', { count: leftOut })} align="center" />}
      </View>
    </YearCard>
  );
}

const useStyles = makeStyles(({ space }) => ({
  shelves: { gap: space.md },
  shelf: {
    height: SPINE_HEIGHT.max + bookcaseSize.side,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderBottomWidth: bookcaseSize.side,
    borderColor: woods.dark.edge,
  },
}));
