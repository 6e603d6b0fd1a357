import { bookcaseSize, woods } from '@rafta/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '@/theme';

const { crown, headroom, margin, side } = bookcaseSize;

/** The top, sides and back of a bookcase, around its shelves. */
export function BookcaseFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.back}>
        <View style={styles.crown} />
        {children}
        <View style={[StyleSheet.absoluteFill, styles.sides]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, scheme, size, space }) => {
  const wood = woods[scheme];
  return {
    frame: {
      marginHorizontal: margin,
      marginBottom: space.lg,
      paddingHorizontal: side,
      paddingVertical: crown,
      borderRadius: radius.sm,
      backgroundColor: wood.frame,
      boxShadow: `inset 0 ${size.border}px 0 ${wood.edge}`,
    },
    back: { overflow: 'hidden', backgroundColor: wood.back },
    crown: {
      height: crown,
      marginTop: -crown,
      marginBottom: headroom,
      boxShadow: wood.boardShadow,
    },
    sides: { boxShadow: wood.sideShadow, pointerEvents: 'none' },
  };
});
