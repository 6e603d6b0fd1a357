import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookCover } from '@/entities/book/BookCover';
import { useTheme } from '@/theme';

const MAX_COVERS = 3;
/** How much of each cover's width shows beside the one in front. */
const VISIBLE_SHARE = 0.12;

/** The first few books, one behind another. `width` is that of the one in front. */
export function CoverStack({
  books,
  width,
}: {
  books: readonly Book[];
  width: number;
}): ReactElement {
  const { aspect } = useTheme();
  const step = Math.round(width * VISIBLE_SHARE);
  const height = width / aspect.cover;
  return (
    <View style={{ width: width + step * (MAX_COVERS - 1), height }}>
      {books.slice(0, MAX_COVERS).map((book, depth) => (
        <View
          key={depth}
          style={{
            position: 'absolute',
            left: depth * step,
            top: (depth * step) / 2,
            zIndex: MAX_COVERS - depth,
          }}
        >
          <BookCover book={book} plain={depth > 0} width={width} height={height - depth * step} />
        </View>
      ))}
    </View>
  );
}
