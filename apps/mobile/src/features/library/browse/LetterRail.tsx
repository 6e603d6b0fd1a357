import { typeScale } from '@rafta/tokens';
import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/text/Text';
import { haptics } from '@/device/haptics';
import { makeStyles, useTheme } from '@/theme';

const KEY_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
  End: Infinity,
  Home: -Infinity,
};

interface Props {
  letters: string[];
  /** The index of the letter that the list is at. */
  current: number;
  onJump: (index: number) => void;
}

/** Tapped or dragged along. To a screen reader and a keyboard it is one slider. */
export function LetterRail({ letters, current, onJump }: Props): ReactElement {
  const { t } = useTranslation('browse');
  const { size, space } = useTheme();
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const [touched, setTouched] = useState<number>();
  const topEdge = useRef(0);
  const rowHeight = clamp(height / letters.length, 1, space.xxl);
  const margin = (height - rowHeight * letters.length) / 2;
  // A low window labels only some letters. A drag still passes through all.
  const labelEvery = Math.ceil(typeScale.meta.fontSize / rowHeight);

  const within = (index: number): number => clamp(index, 0, letters.length - 1);
  function touch({ nativeEvent }: GestureResponderEvent): void {
    const index = within(Math.floor((nativeEvent.pageY - topEdge.current - margin) / rowHeight));
    if (index === touched) return;
    setTouched(index);
    haptics.tick();
    onJump(index);
  }
  const keys: object = {
    onKeyDown(event: GestureResponderEvent & { key: string }): void {
      const step = KEY_STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      onJump(within(current + step));
    },
  };

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t('section.jump')}
      aria-valuemin={1}
      aria-valuemax={letters.length}
      aria-valuenow={within(current) + 1}
      aria-valuetext={letters[within(current)]}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onJump(within(current + (nativeEvent.actionName === 'increment' ? 1 : -1)))
      }
      style={styles.rail}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        topEdge.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
        touch(event);
      }}
      onResponderMove={touch}
      onResponderRelease={() => setTouched(undefined)}
      onResponderTerminate={() => setTouched(undefined)}
      {...keys}
    >
      {letters.map(
        (letter, index) =>
          index % labelEvery === 0 && (
            <Text
              key={letter}
              variant="meta"
              align="center"
              tone={index === current ? 'accent' : 'muted'}
              allowFontScaling={false}
              style={[styles.letter, { top: margin + (index + 0.5) * rowHeight }]}
            >
              {letter}
            </Text>
          ),
      )}
      {touched !== undefined && (
        <View
          style={[styles.bubble, { top: margin + (touched + 0.5) * rowHeight - size.control / 2 }]}
        >
          <Text variant="title" allowFontScaling={false} style={styles.bubbleText}>
            {letters[touched]}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ accent, radius, size, space }) => ({
  rail: {
    width: size.touch,
    marginVertical: space.sm,
    borderRadius: radius.round,
    outlineColor: accent.text,
    outlineOffset: -size.focusRing,
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  letter: { position: 'absolute', width: '100%', marginTop: -typeScale.meta.lineHeight / 2 },
  bubble: {
    position: 'absolute',
    right: size.touch + space.md,
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: accent.solid,
  },
  bubbleText: { color: accent.onSolid },
}));
