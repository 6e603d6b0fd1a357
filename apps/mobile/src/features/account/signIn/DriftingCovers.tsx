import { aspect, opacity, size, space, translucent } from '@rafta/tokens';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Cover } from '@/entities/cover/Cover';
import { useLayout, useTheme } from '@/theme';

const COLUMNS = [
  ['Çalıkuşu', 'Moby-Dick', 'Eylül', 'Jane Eyre'],
  ['Middlemarch', 'Kürk Mantolu Madonna', 'Frankenstein', 'Mai ve Siyah'],
  ['Aşk-ı Memnu', 'Walden', 'Semaver', 'Mrs Dalloway'],
  ['Dubliners', 'Kuyucaklı Yusuf', 'Persuasion', 'Araba Sevdası'],
  ['Sergüzeşt', 'The Odyssey', 'Huzur', 'Little Women'],
];
const TILT = '-12deg';
const LAP_MS = 70_000;

/** The welcome screen's backdrop. */
export function DriftingCovers(): ReactElement {
  const { background } = useTheme().colors;
  const { width, height } = useLayout();
  const focused = useIsFocused();
  const still = useReducedMotion() || !focused;
  // Covers grow with the window, so that the same few always fill it.
  const coverWidth = Math.max(size.coverStrip, width / 4.2, height / 6);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.window]}>
      <View style={styles.columns}>
        {COLUMNS.map((titles, column) => {
          const lap = titles.length * (coverWidth / aspect.cover + space.md);
          return (
            <Animated.View
              key={column}
              style={{
                gap: space.md,
                animationName: {
                  from: { transform: [{ translateY: lap / 2 }] },
                  to: { transform: [{ translateY: -lap / 2 }] },
                },
                animationDuration: LAP_MS,
                animationDelay: (-LAP_MS * column) / COLUMNS.length / 3,
                animationDirection: column % 2 ? 'reverse' : 'normal',
                animationIterationCount: 'infinite',
                animationTimingFunction: 'linear',
                animationPlayState: still ? 'paused' : 'running',
              }}
            >
              {[...titles, ...titles, ...titles.slice(0, 2)].map((title, row) => (
                <Cover key={row} title={title} width={coverWidth} />
              ))}
            </Animated.View>
          );
        })}
      </View>
      <LinearGradient
        colors={[translucent(background, 0), background]}
        locations={[0.3, 0.68]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  columns: {
    flexDirection: 'row',
    gap: space.md,
    opacity: opacity.backdrop,
    transform: [{ rotate: TILT }],
  },
});
