import { BOOK_SORTS, countConditions, FACETS } from '@rafta/logic/books';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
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
import { BOOK_LAYOUTS, useBookView } from './bookView';

const LAYOUT_ICONS = { grid: LayoutGrid, dense: Grid3x3, list: List };
/** The status has its own chips. */
const SHEET_FACETS = FACETS.filter((facet) => facet !== 'status');

export function ViewControls({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('browse');
  const { size, space } = useTheme();
  const { gutter } = useLayout();
  const styles = useStyles();
  const [view, change] = useBookView();
  const [sheet, setSheet] = useState<'sort' | 'filter' | 'layout' | null>(null);
  const close = (): void => setSheet(null);
  const filtersOn = countConditions({ ...view.filter, status: undefined });
  const sortName = t(`${view.reversed ? 'reversed' : 'sort'}.${view.sort}`);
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
        icon={LAYOUT_ICONS[view.layout]}
        label={t('layout.heading')}
        onPress={() => setSheet('layout')}
      />
      <MenuSheet
        visible={sheet === 'sort'}
        onClose={close}
        title={t('sort.heading')}
        items={[
          ...BOOK_SORTS.map((sort) => ({
            label: sort === view.sort ? sortName : t(`sort.${sort}`),
            selected: sort === view.sort,
            onPress: () => change({ sort, reversed: sort === view.sort && view.reversed }),
          })),
          {
            icon: ArrowDownUp,
            label: t('sort.reverse'),
            description: t(`${view.reversed ? 'sort' : 'reversed'}.${view.sort}`),
            onPress: () => change({ reversed: !view.reversed }),
          },
        ]}
      />
      <MenuSheet
        visible={sheet === 'layout'}
        onClose={close}
        title={t('layout.heading')}
        items={BOOK_LAYOUTS.map((layout) => ({
          icon: LAYOUT_ICONS[layout],
          label: t(`layout.${layout}`),
          selected: layout === view.layout,
          onPress: () => change({ layout }),
        }))}
      />
      <BookFiltersSheet
        visible={sheet === 'filter'}
        onClose={close}
        count={count}
        facets={SHEET_FACETS}
        filter={view.filter}
        onChange={(filter) => change({ filter })}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  sort: { flex: 1, gap: space.inline },
}));
