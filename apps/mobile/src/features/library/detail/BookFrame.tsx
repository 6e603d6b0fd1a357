import { BAR_TITLE_SCALE, translucent } from '@rafta/tokens';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';
import { makeStyles, useLayout, useTheme } from '@/theme';

interface Props {
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

/** On a phone the bar floats, so that the cover reaches the top edge, and fills in as that leaves. */
export function BookFrame({ title, actions, children }: Props): ReactElement {
  const { aspect, colors, size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const floats = useLayout().sizeClass === 'compact';
  const [scrolled] = useState(() => new Animated.Value(0));
  const [hasLeftTop, setHasLeftTop] = useState(false);
  // On a tablet the title stands at the cover's foot, and the bar takes it over as it leaves.
  const coverFoot = size.coverStrip / aspect.cover;
  const opacity = scrolled.interpolate({
    inputRange: floats
      ? [size.topBar / 2, size.topBar * 2]
      : [coverFoot - size.topBar, coverFoot - size.topBar / 2],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  const bar = (
    <TopBar onBack={navigation.goBack} actions={actions}>
      {hasLeftTop && (
        <Animated.View aria-hidden style={{ opacity }}>
          <Text variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={BAR_TITLE_SCALE}>
            {title}
          </Text>
        </Animated.View>
      )}
    </TopBar>
  );
  return (
    <View style={styles.fill}>
      {floats && (
        <View style={styles.floating}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.ground, { opacity }]} />
          {/* Keeps the status bar readable over the cover. */}
          <LinearGradient
            colors={[colors.background, translucent(colors.background, 0)]}
            style={{ height: top }}
          />
          {bar}
        </View>
      )}
      <Screen
        width="full"
        bleedTop={floats}
        header={!floats && bar}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrolled.setValue(contentOffset.y);
          setHasLeftTop(contentOffset.y > 0);
        }}
      >
        {children}
      </Screen>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  fill: { flex: 1 },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  ground: {
    borderBottomWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
