import { namePage } from '@rafta/logic/collection';
import { useMemo, type ReactElement } from 'react';
import { LongList } from '@/components/lists/LongList';
import { seriesLabel } from '@/entities/book/useDetailText';
import { useSelectable } from '@/entities/selection/useSelection';
import { useLibrary } from '@/state/records';
import { PageHeader, type PageProps } from './PageHeader';
import { PlacedBookRow } from './PlacedBookRow';

/** The books of an author, a translator or a publisher. */
export function NamedBooks({ field, name, footer, selection }: PageProps): ReactElement {
  const library = useLibrary();
  const page = useMemo(() => namePage(library, field, name), [field, library, name]);
  useSelectable(selection, page.books);
  return (
    <LongList
      data={page.books}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PlacedBookRow
          book={item}
          selection={selection}
          meta={[
            item.year?.toString(),
            ...item.series.map((entry) => ({ name: seriesLabel(entry) })),
          ]}
        />
      )}
      ListHeaderComponent={<PageHeader field={field} name={name} page={page} />}
      ListFooterComponent={footer}
    />
  );
}
