import type { YearSummary } from '@rafta/logic/reading';
import { maxBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Ornament } from '@/components/text/Ornament';
import { SideBySide } from '@/components/layout/SideBySide';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles, useTheme } from '@/theme';
import { Fact, Headline } from './CardFigures';
import { YearCard } from './YearCard';

export function BooksCard({ year, books, finishes, pages }: YearSummary): ReactElement | null {
  const { t } = useTranslation('year');
  const { formatNumber } = useFormat();
  if (books.length === 0 && pages === 0) return null;
  const longest = maxBy(books, ({ pageCount }) => pageCount ?? 0);
  return (
    <YearCard kind="books" year={year}>
      <View>
        <Emblem year={year} />
        <Headline value={books.length} words={t('books', { count: books.length })} />
      </View>
      <SideBySide>
        <Fact label={t('pages')} value={formatNumber(pages)} />
        {finishes.length > books.length && (
          <Fact label={t('reads')} value={formatNumber(finishes.length)} />
        )}
      </SideBySide>
      {longest?.pageCount ? <Fact label={t('longestBook')} value={longest.title} /> : null}
    </YearCard>
  );
}

function Emblem({ year }: { year: string }): ReactElement {
  const { accent } = useTheme();
  return (
    <View style={useStyles().emblem}>
      <Ornament pick={Number(year)} color={accent.text} small={false} />
    </View>
  );
}

const useStyles = makeStyles(({ size }) => ({
  emblem: { position: 'absolute', right: 0, width: size.heroOverlap, height: size.heroOverlap },
}));
