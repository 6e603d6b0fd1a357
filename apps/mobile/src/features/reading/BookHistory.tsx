import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLoaded } from '@/state/records';
import { useTheme } from '@/theme';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import type { BookPartProps } from '@/entities/book/bookPart';
import { BookPace } from './history/BookPace';
import { BookSessions } from './history/BookSessions';
import { BookReads } from './reads/BookReads';

/** A book's pace, reads and sessions. */
export function BookHistory(part: BookPartProps): ReactElement {
  const { space } = useTheme();
  if (!useLoaded()) return <BooksSkeleton />;
  return (
    <View style={{ gap: space.xxl }}>
      <BookPace book={part.book} />
      <BookReads {...part} />
      <BookSessions {...part} />
    </View>
  );
}
