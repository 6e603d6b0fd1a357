import { space } from '@rafta/tokens';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/theme';
import { BookList } from './BookList';

/** A BookList whose rows stand in two columns in a wide window. */
export function SpreadList<Item>(props: ComponentProps<typeof BookList<Item>>): ReactElement {
  const { gutter, sizeClass } = useLayout();
  if (sizeClass !== 'wide') return <BookList {...props} />;

  const halfGutters = { paddingHorizontal: gutter / 2 };
  // Neighbours grow to one height, so that their hairlines meet.
  const cell = { ...halfGutters, flexGrow: 1 };
  return (
    <BookList
      {...props}
      numColumns={2}
      contentContainerStyle={{ ...halfGutters, paddingBottom: space.xxl }}
      renderItem={(row) => <View style={cell}>{props.renderItem?.(row)}</View>}
    />
  );
}
