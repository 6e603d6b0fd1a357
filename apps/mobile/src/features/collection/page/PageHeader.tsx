import type { NamePage, PageField } from '@rafta/logic/collection';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figures } from '@/components/display/Figures';
import { Text } from '@/components/text/Text';
import type { Selection } from '@/entities/selection/useSelection';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles, useTheme } from '@/theme';
import { CoverStack } from '../CoverStack';
import { BookcaseChips } from './BookcaseChips';

export interface PageProps {
  field: PageField;
  name: string;
  footer: ReactElement;
  selection: Selection;
}

interface Props extends Omit<PageProps, 'footer' | 'selection'> {
  page: NamePage & { missing?: number };
  /** Goes under the name. */
  children?: ReactNode;
}

export function PageHeader({ field, name, page, children }: Props): ReactElement {
  const { t } = useTranslation('names');
  const { formatNumber } = useFormat();
  const { size } = useTheme();
  const styles = useStyles();
  const { books, owned, read, missing } = page;
  const counts = { books: books.length, owned, read, missing: missing ?? 0 };
  const figures =
    missing === undefined
      ? (['books', 'owned', 'read'] as const)
      : (['owned', 'read', 'missing'] as const);
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <CoverStack books={books} width={2 * size.coverResult} />
        <View style={styles.words}>
          <Text selectable role="heading" aria-level={2} variant="title">
            {name}
          </Text>
          {children}
        </View>
      </View>
      <Figures
        items={figures.map((key) => ({
          label: t(`figure.${key}`),
          value: formatNumber(counts[key]),
        }))}
      />
      <BookcaseChips field={field} name={name} books={books} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: { gap: space.sm, paddingTop: space.sm },
  identity: { flexDirection: 'row', alignItems: 'flex-end', gap: space.lg, marginBottom: space.sm },
  words: { flex: 1, gap: space.xs, paddingBottom: space.xs },
}));
