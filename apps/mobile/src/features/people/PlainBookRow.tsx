import type { ShownBook } from '@rafta/types/endpoints/circles';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';

interface Props {
  book: Pick<ShownBook, 'title' | 'authors' | 'coverUrl'>;
  /** Lines under the title. Empty ones are left out. */
  lines: string[];
  onPress: () => void;
  /** Pills, under the lines. */
  children?: ReactNode;
}

/** A book that may be another reader's, so it has no status and is never locked. */
export function PlainBookRow({ book, lines, onPress, children }: Props): ReactElement {
  const { size, space } = useTheme();
  return (
    <Tappable
      onPress={onPress}
      style={{ flexDirection: 'row', gap: space.md, paddingVertical: space.md }}
    >
      <BookCover book={book} width={size.coverRow} height={size.coverRowHeight} />
      <View style={{ flex: 1, gap: space.xxs, justifyContent: 'center' }}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {book.title}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" tone="muted" numberOfLines={2}>
            {line}
          </Text>
        ))}
        {children ? <View style={{ paddingTop: space.xs }}>{children}</View> : null}
      </View>
    </Tappable>
  );
}
