import { pageTones } from '@rafta/tokens';
import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { makeStyles } from '@/theme';
import { usePageTone } from './pageTone';
import type { PdfPosition } from './usePdfPosition';

interface Props extends PdfPosition {
  /** The page under the finger, and undefined once it lifts. Only then does the page turn. */
  onScrub: (page?: number) => void;
}

export function Scrubber({ page, pages, goTo, onScrub }: Props): ReactElement {
  const { t } = useTranslation('pdf');
  const styles = useStyles();
  const { ink } = pageTones[usePageTone().tone];
  const [width, setWidth] = useState(1);
  const leftEdge = useRef(0);
  const along = `${(100 * (page - 1)) / Math.max(1, pages - 1)}%` as const;

  const pageAt = ({ nativeEvent }: GestureResponderEvent): number =>
    1 + Math.round(clamp((nativeEvent.pageX - leftEdge.current) / width, 0, 1) * (pages - 1));

  return (
    <View
      accessible
      role="slider"
      aria-label={t('position')}
      aria-valuemin={1}
      aria-valuemax={pages}
      aria-valuenow={page}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        goTo(page + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={styles.target}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        leftEdge.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        onScrub(pageAt(event));
      }}
      onResponderMove={(event) => onScrub(pageAt(event))}
      onResponderTerminate={() => onScrub()}
      onResponderRelease={(event) => {
        onScrub();
        goTo(pageAt(event));
      }}
    >
      <View style={[styles.track, styles.ahead, { backgroundColor: ink }]} />
      <View style={[styles.track, { width: along }]} />
      <View style={[styles.thumb, { left: along }]} />
    </View>
  );
}

const useStyles = makeStyles(({ accent, opacity, radius, size }) => {
  const part = {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: accent.text,
  } as const;
  return {
    target: { flex: 1, height: size.touch, justifyContent: 'center', pointerEvents: 'box-only' },
    track: { ...part, height: size.track },
    ahead: { width: '100%', opacity: opacity.backdrop },
    thumb: { ...part, width: size.thumb, height: size.thumb, marginLeft: -size.thumb / 2 },
  };
});
