import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import type { Action } from '../controls/Button';
import { Caption } from '../text/Meta';
import { Tappable } from '../controls/Tappable';
import { Text } from '../text/Text';

interface Props {
  title: string;
  /** A link at the caption's right, such as "See all". */
  action?: Omit<Action, 'icon'>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Section({ title, action, style, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.top}>
        <Caption role="heading" aria-level={2} style={styles.caption}>
          {title}
        </Caption>
        {action && (
          <Tappable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="smallStrong" tone="accent">
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ size, space, type }) => ({
  section: { gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  caption: { flex: 1 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: (type.caption.lineHeight - size.touch) / 2,
  },
}));
