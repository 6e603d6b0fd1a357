import { spineOf } from '@rafta/logic/shelving';
import { bookcaseSize, liftShadow } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Count } from '@/components/text/Count';
import { SpineFace } from '@/entities/shelf/SpineFace';
import { useRow } from '@/state/records';
import { makeStyles } from '@/theme';
import { isLying, type Lift } from './gaps';

/** The held book. Others that go with it fan out behind, under their count. */
export function CarriedBooks({ lift }: { lift: Lift }): ReactElement {
  const styles = useStyles();
  const [secondId, thirdId] = lift.ids.slice(0, 3).filter((id) => id !== lift.book.id);
  const second = useRow('book', secondId);
  const third = useRow('book', thirdId);
  const face = (book: Book): ReactElement => (
    <SpineFace
      title={book.title}
      look={spineOf(book)}
      scale={lift.origin.scale}
      lying={isLying(lift)}
    />
  );
  return (
    <View>
      {third && <View style={[styles.lifted, styles.behind, styles.third]}>{face(third)}</View>}
      {second && <View style={[styles.lifted, styles.behind, styles.second]}>{face(second)}</View>}
      <View style={styles.lifted}>{face(lift.book)}</View>
      {second && (
        <View style={styles.badge}>
          <Count value={lift.ids.length} tone="accent" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  lifted: { borderRadius: bookcaseSize.spineRadius, boxShadow: liftShadow },
  behind: { position: 'absolute', bottom: 0 },
  second: { transform: [{ translateX: space.md }, { rotate: '7deg' }] },
  third: { transform: [{ translateX: space.xxl }, { rotate: '14deg' }] },
  badge: {
    position: 'absolute',
    top: -space.md,
    left: -space.md,
    minWidth: size.chip,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: size.focusRing,
    borderColor: accent.text,
    backgroundColor: colors.card,
  },
}));
