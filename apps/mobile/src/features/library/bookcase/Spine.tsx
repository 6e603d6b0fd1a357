import { asLocked, spineOf } from '@rafta/logic/shelving';
import { backRowShade, bookcaseSize } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Tick } from '@/components/controls/Tick';
import { instantPressProps } from '@/device/platformViews';
import { makeStyles } from '@/theme';
import { SlidingSlot } from './SlidingSlot';
import type { SpineState } from './useSpineStates';
import { SpineFace } from '@/entities/shelf/SpineFace';

interface Props extends SpineState {
  book: Book;
  left: number;
  bottom?: number;
  scale: number;
  lying?: boolean;
  /** In a back row. */
  shaded?: boolean;
  /** It stays mounted while its copy is dragged, because the touch belongs to it. */
  lifted: boolean;
}

export function Spine(props: Props): ReactElement {
  const { book, left, bottom, scale, lying, shaded, lifted } = props;
  const { label, lent, locked, marked, selected, lit, dimmed, onPress } = props;
  const styles = useStyles();
  const look = locked ? asLocked(spineOf(book)) : spineOf(book);
  const standsOut = marked || selected === true;
  return (
    <SlidingSlot left={left} bottom={bottom} inFront={standsOut || lit}>
      <Pressable
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-label={label}
        aria-checked={selected}
        {...instantPressProps}
        testID={marked ? 'marked-spine' : 'spine'}
        onPress={() => lifted || onPress(book)}
        style={({ pressed }) => [
          (pressed || standsOut) && (lying ? styles.drawnOut : styles.raised),
          lit && styles.lit,
          dimmed && styles.dimmed,
          standsOut && styles.ringed,
          lifted && styles.hidden,
        ]}
      >
        <SpineFace title={book.title} look={look} scale={scale} outline={lent} lying={lying} />
        {shaded && !lent && !lit && !standsOut && <View style={styles.shade} />}
        {selected && (
          <View style={styles.tick}>
            <Tick checked round />
          </View>
        )}
      </Pressable>
    </SlidingSlot>
  );
}

const useStyles = makeStyles(({ accent, opacity, size, space }) => ({
  raised: { transform: [{ translateY: -bookcaseSize.raise }] },
  drawnOut: { transform: [{ translateX: 2 * bookcaseSize.raise }] },
  lit: {
    borderRadius: bookcaseSize.spineRadius,
    boxShadow: `0 0 0 ${size.focusRing}px ${accent.text}`,
  },
  dimmed: { opacity: opacity.backdrop },
  shade: {
    position: 'absolute',
    inset: 0,
    borderRadius: bookcaseSize.spineRadius,
    backgroundColor: backRowShade,
  },
  ringed: {
    borderRadius: bookcaseSize.spineRadius,
    boxShadow: `0 0 0 ${size.focusRing}px ${accent.text}, 0 0 ${space.lg}px ${space.xxs}px ${accent.solid}`,
  },
  hidden: { opacity: 0 },
  tick: { position: 'absolute', bottom: -space.sm, alignSelf: 'center' },
}));
