import { BOOK_SORTS } from '@rafta/logic/books';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { Meta } from '@/components/text/Meta';
import { Tappable } from '@/components/controls/Tappable';
import { makeStyles, useLayout, useTheme } from '@/theme';
import { BookFiltersSheet } from './BookFiltersSheet';
import { useBookView } from './bookView';

export function ViewControls({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('browse');
  const { size, space } = useTheme();
  const { gutter } = useLayout();
  const styles = useStyles();
  const [view, change] = useBookView();
  const [sheet, setSheet] = useState<'sort' | 'filter' | null>(null);
  const close = (): void => setSheet(null);
  const filtersOn = Object.values(view.filter).filter(Boolean).length;
  const inGrid = view.layout === 'grid';
  const sortName = t(`sort.${view.sort}`);
  return (
    <View style={[styles.row, { paddingLeft: gutter, paddingRight: gutter - space.xs }]}>
      <Tappable
        label={t('sort.current', { sort: sortName })}
        onPress={() => setSheet('sort')}
        style={[styles.row, styles.sort]}
      >
        <Icon icon={ArrowDownUp} size={size.iconSmall} />
        <Meta parts={sortName} numberOfLines={1} style={styles.sort} />
      </Tappable>
      <IconButton
        variant="bare"
        icon={SlidersHorizontal}
        badge={filtersOn > 0}
        label={filtersOn > 0 ? t('filter.active', { count: filtersOn }) : t('filter.heading')}
        onPress={() => setSheet('filter')}
      />
      <IconButton
        variant="bare"
        icon={inGrid ? List : LayoutGrid}
        label={t(inGrid ? 'showList' : 'showGrid')}
        onPress={() => change({ layout: inGrid ? 'list' : 'grid' })}
      />
      <MenuSheet
        visible={sheet === 'sort'}
        onClose={close}
        title={t('sort.heading')}
        items={BOOK_SORTS.map((sort) => ({
          label: t(`sort.${sort}`),
          selected: sort === view.sort,
          onPress: () => change({ sort }),
        }))}
      />
      <BookFiltersSheet visible={sheet === 'filter'} onClose={close} count={count} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  sort: { flex: 1, gap: space.inline },
}));
