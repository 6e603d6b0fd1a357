import { timedMs, type ReadingTimer } from '@rafta/logic/reading';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '@/components/text/Text';
import { useScreenFocused } from '@/components/layout/useScreenFocused';
import { formatStopwatch } from '@/i18n/format';

interface Props extends Pick<TextProps, 'variant' | 'tone'> {
  timer: ReadingTimer;
}

/** The only part that a tick draws again, and only while it can be seen. */
export function TimerDigits({ timer, ...look }: Props): ReactElement {
  const ticking = useScreenFocused() && timer.runningSince !== null;
  const onEachSecond = (redraw: () => void): (() => void) => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function tick(): void {
      redraw();
      timeout = setTimeout(tick, 1000 - (timedMs(timer, Date.now()) % 1000));
    }
    if (ticking) tick();
    return () => clearTimeout(timeout);
  };
  const digits = useSyncExternalStore(onEachSecond, () =>
    formatStopwatch(timedMs(timer, Date.now())),
  );
  return (
    <Text role="timer" numberOfLines={1} adjustsFontSizeToFit style={styles.digits} {...look}>
      {digits}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
