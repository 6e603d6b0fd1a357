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
import { makeStyles, useLayout } from '@/theme';
import { useColumn, type ColumnWidth } from './useColumn';

const FRAME_MS = 16;

interface Props {
  /** A Header or TopBar, which stays put while the content scrolls. */
  header?: ReactNode;
  /** Stays in view, above the keyboard: at the foot, or on a tablet right under a short page. */
  footer?: ReactNode;
  /** Turn off where the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** How wide its content grows on a tablet: `readable` where the screen scrolls, else `full`. */
  width?: ColumnWidth;
  /** Lets a picture run under the status bar. */
  bleedTop?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  onScroll?: ScrollViewProps['onScroll'];
  refreshControl?: ScrollViewProps['refreshControl'];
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
  refreshControl,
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
  const column = useColumn(width);
  const fitsContent = sizeClass !== 'compact' && scroll && Boolean(footer);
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
        {header}
        <View style={[styles.fill, fitsContent && width === 'form' && styles.centred]}>
          {scroll ? (
            <ScrollView
              onScroll={onScroll}
              refreshControl={refreshControl}
              scrollEventThrottle={onScroll && FRAME_MS}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={fitsContent && styles.fitContent}
              contentContainerStyle={[styles.grow, content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, content]}>{children}</View>
          )}
          {footer ? <View style={[column, styles.footer, gutters]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  fitContent: { flexGrow: 0 },
  centred: { justifyContent: 'center' },
  padded: { gap: space.section, paddingTop: space.sm, paddingBottom: space.xxl },
  footer: { gap: space.sm, paddingTop: space.md, paddingBottom: space.lg },
}));
