import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { DrawnCover } from './DrawnCover';

interface Props {
  title: string;
  byline?: string;
  /** The drawn cover's hue, 0 to 360. It follows the title unless given. */
  hue?: number;
  uri?: string | null;
  /** Fills its parent's width unless given. */
  width?: number;
  /** Two to three unless given. */
  height?: number;
  /** Leaves the words off the drawn cover, where the screen sets them itself. */
  plain?: boolean;
  dimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Lies over the top left corner, as a Pill does. */
  children?: ReactNode;
}

/** Screen readers skip the picture: the row or tile around it says the title. */
export function Cover({ uri, height, dimmed, style, children, ...drawn }: Props): ReactElement {
  const { aspect, motion, size } = useTheme();
  const styles = useStyles();
  const { width } = drawn;
  const shape = height === undefined ? { aspectRatio: aspect.cover } : { height };
  const isSmall = width !== undefined && width <= size.coverResult;
  return (
    <View style={[styles.cover, isSmall && styles.small, { width: width ?? '100%' }, shape, style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, dimmed && styles.dimmed]}>
        <DrawnCover {...drawn} />
        {uri ? (
          <Image
            source={{ uri }}
            recyclingKey={uri}
            accessibilityLabel=""
            contentFit="cover"
            transition={motion.quick}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      {children ? <View style={styles.corner}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, opacity, radius, space }) => ({
  cover: { overflow: 'hidden', borderRadius: radius.sm, backgroundColor: colors.muted },
  small: { borderRadius: radius.xs },
  dimmed: { opacity: opacity.disabled },
  corner: { alignItems: 'flex-start', gap: space.xs, padding: space.sm },
}));
