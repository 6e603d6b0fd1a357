import { FACETS } from '@rafta/logic/books';
import type { Bookcase } from '@rafta/types';
import { sumBy, without } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { SearchField } from '@/components/forms/SearchField';
import { Meta } from '@/components/text/Meta';
import { useLibraryValue } from '@/state/records';
import { useLayout, useTheme } from '@/theme';
import { ActiveFilters } from '../browse/ActiveFilters';
import { BookFiltersSheet } from '../browse/BookFiltersSheet';
import type { Spotlight } from './useSpotlight';
import type { Zoom } from './useZoom';

/** A bookcase is in one room, and holds only printed books. */
const SHELF_FACETS = without(FACETS, 'roomId', 'format');

interface Props extends Spotlight {
  bookcase: Bookcase;
  zoom: Zoom;
}

/** Zooms a bookcase, and chooses which of its books are lit. */
export function BookcaseTools(props: Props): ReactElement {
  const { bookcase, zoom, isLit, filter, onFilter, query, onQuery } = props;
  const { t } = useTranslation(['furniture', 'browse']);
  const { space } = useTheme();
  const { gutter } = useLayout();
  const [filtering, setFiltering] = useState(false);
  const count = useLibraryValue((library) =>
    isLit
      ? sumBy(
          library.children('shelf', bookcase.id),
          ({ id }) => library.children('book', id).filter(isLit).length,
        )
      : 0,
  );
  const result = isLit
    ? count > 0
      ? t('spotlight.matches', { count })
      : t('spotlight.none')
    : undefined;
  useAnnouncement(result);
  const isSearching = query !== undefined;
  const line = { paddingHorizontal: gutter, paddingBottom: space.sm };

  function toggleSearch(): void {
    onQuery(isSearching ? undefined : '');
    if (!isSearching) zoom.settle(true);
  }
  function openFilters(): void {
    setFiltering(true);
    zoom.settle(true);
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon={zoom.isWhole ? ZoomIn : ZoomOut}
          label={t(zoom.isWhole ? 'zoom.in' : 'zoom.out')}
          onPress={() => zoom.settle(!zoom.isWhole)}
        />
        <Chip
          role="checkbox"
          icon={Search}
          label={t('spotlight.find')}
          selected={isSearching}
          onPress={toggleSearch}
        />
        <Chip icon={SlidersHorizontal} label={t('browse:filter.heading')} onPress={openFilters} />
      </ChipRow>
      {isSearching && (
        <View style={line}>
          <SearchField
            autoFocus={!query}
            label={t('spotlight.field')}
            value={query}
            onChangeText={onQuery}
          />
        </View>
      )}
      <ActiveFilters filter={filter} onChange={onFilter} />
      {result ? <Meta aria-live="polite" parts={result} style={line} /> : null}
      <BookFiltersSheet
        visible={filtering}
        onClose={() => setFiltering(false)}
        filter={filter}
        onChange={onFilter}
        count={count}
        facets={SHELF_FACETS}
      />
    </>
  );
}
