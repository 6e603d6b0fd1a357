import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme';

/** What a tab of the book's screen says before anything has been written in it. */
export function EmptyTab({ title, message }: { title: string; message: string }): ReactElement {
  const { space } = useTheme();
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="heading">{title}</Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
