import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Caption } from '../text/Meta';
import { Text } from '../text/Text';

interface Props {
  title?: string;
  /** A note under the rows. */
  note?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, note, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <Caption role="heading" aria-level={2}>
          {title}
        </Caption>
      ) : null}
      <View style={styles.frame}>
        <View style={styles.rows}>
          {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
        </View>
      </View>
      {note ? (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  group: { gap: space.md },
  frame: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Tucks the first row's line under the frame.
  rows: { marginTop: -size.border },
  row: { borderTopWidth: size.border, borderColor: colors.border },
}));
