import { spineOf } from '@rafta/logic/shelving';
import { bookcaseSize, lockedBinding } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Tick } from '@/components/controls/Tick';
import { instantPressProps } from '@/device/platformViews';
import { makeStyles } from '@/theme';
import { SlidingSlot } from './SlidingSlot';
import { SpineFace } from '@/entities/shelf/SpineFace';

interface Props {
  book: Book;
  label: string;
  left: number;
  scale: number;
  lent: boolean;
  locked: boolean;
  marked: boolean;
  /** Left out unless books are being selected. */
  selected: boolean | undefined;
  /** It stays mounted while its copy is dragged, because the touch belongs to it. */
  lifted: boolean;
  onPress: (book: Book) => void;
}

export function Spine(props: Props): ReactElement {
  const { book, label, left, scale, lent, locked, marked, selected, lifted, onPress } = props;
  const styles = useStyles();
  const look = { ...spineOf(book), ...(locked && lockedBinding) };
  const standsOut = marked || selected === true;
  return (
    <SlidingSlot left={left} inFront={standsOut}>
      <Pressable
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-label={label}
        aria-checked={selected}
        {...instantPressProps}
        testID={marked ? 'marked-spine' : 'spine'}
        onPress={() => lifted || onPress(book)}
        style={({ pressed }) => [
          (pressed || standsOut) && styles.raised,
          standsOut && styles.ringed,
          lifted && styles.hidden,
        ]}
      >
        <SpineFace title={book.title} look={look} scale={scale} outline={lent} />
        {selected && (
          <View style={styles.tick}>
            <Tick checked round />
          </View>
        )}
      </Pressable>
    </SlidingSlot>
  );
}

const useStyles = makeStyles(({ accent, size, space }) => ({
  raised: { transform: [{ translateY: -bookcaseSize.raise }] },
  ringed: {
    borderRadius: bookcaseSize.spineRadius,
    boxShadow: `0 0 0 ${size.focusRing}px ${accent.text}, 0 0 ${space.lg}px ${space.xxs}px ${accent.solid}`,
  },
  hidden: { opacity: 0 },
  tick: { position: 'absolute', bottom: -space.sm, alignSelf: 'center' },
}));
