import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles } from '@/theme';

export function Introduction({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.words}>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ words: { gap: space.sm } }));
