import { space } from '@rafta/tokens';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/theme';
import { LongList } from './LongList';

/** A LongList whose rows stand in two columns in a wide window. */
export function SpreadList<Item>(props: ComponentProps<typeof LongList<Item>>): ReactElement {
  const { gutter, sizeClass } = useLayout();
  if (sizeClass !== 'wide') return <LongList {...props} />;

  const halfGutters = { paddingHorizontal: gutter / 2 };
  // Neighbours grow to one height, so that their hairlines meet.
  const cell = { ...halfGutters, flexGrow: 1 };
  return (
    <LongList
      {...props}
      numColumns={2}
      contentContainerStyle={{ ...halfGutters, paddingBottom: space.xxl }}
      renderItem={(row) => <View style={cell}>{props.renderItem?.(row)}</View>}
    />
  );
}
