import {
  seriesAuthors,
  seriesPage,
  type SeriesRow,
  type VolumeRange,
} from '@rafta/logic/collection';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LongList } from '@/components/lists/LongList';
import { Text } from '@/components/text/Text';
import { useSelectable } from '@/entities/selection/useSelection';
import { useLibrary } from '@/state/records';
import { makeStyles } from '@/theme';
import { PageHeader, type PageProps } from './PageHeader';
import { SeriesLine } from './SeriesLine';

/** More would be too thin to tell apart. */
const MAX_SPINES = 30;

export function SeriesBooks({ field, name, footer, selection }: PageProps): ReactElement {
  const library = useLibrary();
  const [opened, setOpened] = useState<VolumeRange[]>([]);
  const page = useMemo(() => seriesPage(library, name, opened), [library, name, opened]);
  const books = useMemo(
    () => page.rows.flatMap((row) => (row.kind === 'book' ? row.book : [])),
    [page],
  );
  useSelectable(selection, books);
  const byline = seriesAuthors(page.books).join(', ');
  return (
    <LongList
      data={page.rows}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <SeriesLine
          name={name}
          row={item}
          selection={selection}
          onOpenRun={(run) => setOpened([...opened, run])}
        />
      )}
      ListHeaderComponent={
        <PageHeader field={field} name={name} page={page}>
          {byline !== '' && <Text tone="muted">{byline}</Text>}
          {page.rows.length <= MAX_SPINES && <Spines rows={page.rows} />}
        </PageHeader>
      }
      ListFooterComponent={footer}
    />
  );
}

/** The set at a glance: finished volumes in colour, and missing ones as outlines. */
function Spines({ rows }: { rows: readonly SeriesRow[] }): ReactElement {
  const styles = useStyles();
  function lookOf(row: SeriesRow): 'missing' | 'finished' | 'owned' {
    if (row.kind !== 'book' || row.isMissing) return 'missing';
    return row.book.status === 'finished' ? 'finished' : 'owned';
  }
  return (
    <View aria-hidden style={styles.spines}>
      {rows
        .filter(({ kind }) => kind !== 'next')
        .map((row, index) => (
          <View
            key={index}
            style={[styles.spine, styles[lookOf(row)], row.kind === 'gaps' && styles.run]}
          />
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, tones }) => ({
  spines: { flexDirection: 'row', gap: space.xxs, height: size.tileSmall, marginTop: space.sm },
  spine: { flexShrink: 1, width: space.md, borderRadius: space.xxs },
  run: { width: space.huge },
  owned: { backgroundColor: colors.textMuted },
  finished: { backgroundColor: tones.finished.solid },
  missing: { borderWidth: size.border, borderStyle: 'dashed', borderColor: colors.textMuted },
}));
