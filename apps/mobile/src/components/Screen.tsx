import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useLayout } from '../theme';

const FRAME_MS = 16;

interface Props {
  /** A Header or TopBar, which stays put while the content scrolls. */
  header?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Turn off where the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** How wide it grows on a tablet: `readable` where the screen scrolls, else `full`. */
  width?: 'form' | 'readable' | 'full';
  /** Lets a picture run under the status bar. */
  bleedTop?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  onScroll?: ScrollViewProps['onScroll'];
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  width = scroll ? 'readable' : 'full',
  bleedTop,
  contentStyle,
  onScroll,
  testID,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter, height, sizeClass } = useLayout();
  // An iOS modal starts below the window's top, and the keyboard's place is given in the window.
  const [windowOffset, setWindowOffset] = useState(0);
  // The tab bar, or the rail that it becomes, keeps its own edge clear.
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: bleedTop ? 0 : insets.top,
    paddingBottom: inTabs && sizeClass === 'compact' ? 0 : insets.bottom,
    paddingLeft: inTabs && sizeClass !== 'compact' ? 0 : insets.left,
    paddingRight: insets.right,
  };
  const column = [styles.column, width !== 'full' && styles[width]];
  const gutters = { paddingHorizontal: gutter };
  const content = [column, scroll && [styles.padded, gutters], contentStyle];

  return (
    <View
      style={[styles.screen, safeArea]}
      testID={testID}
      onLayout={({ nativeEvent: { layout } }) =>
        setWindowOffset(inTabs ? 0 : Math.max(0, height - layout.height))
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={styles.fill}
      >
        {header ? <View style={column}>{header}</View> : null}
        {scroll ? (
          <ScrollView
            onScroll={onScroll}
            scrollEventThrottle={onScroll && FRAME_MS}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.grow, content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, content]}>{children}</View>
        )}
        {footer ? <View style={[column, styles.footer, gutters]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  form: { maxWidth: size.form },
  readable: { maxWidth: size.readable },
  padded: { gap: space.section, paddingTop: space.sm, paddingBottom: space.xxl },
  footer: { gap: space.sm, paddingTop: space.md, paddingBottom: space.lg },
}));
