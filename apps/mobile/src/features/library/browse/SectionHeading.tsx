import {
  PAGES_PER_SECTION,
  YEARS_PER_SECTION,
  type BookSection,
  type BookSort,
} from '@rafta/logic/books';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { makeStyles } from '@/theme';

export function SectionHeading({
  heading,
  count,
  sort,
}: BookSection & { sort: BookSort }): ReactElement {
  const { t } = useTranslation(['browse', 'shelf']);
  const styles = useStyles();
  function title(): string {
    if (heading === null) return t('section.unknown');
    const from = Number(heading);
    if (sort === 'year') return `${from} – ${from + YEARS_PER_SECTION - 1}`;
    if (sort !== 'pages') return heading;
    return t('section.pages', { from: Math.max(1, from), to: from + PAGES_PER_SECTION - 1 });
  }
  return (
    <View style={styles.heading}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title()}
      </Text>
      <View style={styles.rule} />
      <Meta parts={t('shelf:books', { count })} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  rule: { flex: 1, height: size.border, backgroundColor: colors.border },
}));
