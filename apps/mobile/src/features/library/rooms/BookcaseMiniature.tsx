import { countBooksIn, orderedBooks, tiersOf } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { bookcaseSize, woods } from '@rafta/tokens';
import type { Bookcase } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { makeStyles } from '@/theme';
import { OptionsButton } from '../furniture/OptionsButton';
import type { Piece } from '../furniture/useFurnitureMenu';
import { MiniPileOrBox } from '@/entities/shelf/MiniPileOrBox';
import { MiniShelves } from '@/entities/shelf/MiniShelves';

const { glimpseScale, miniFrame, miniScale, miniWidth } = bookcaseSize;

/** A taller bookcase is drawn smaller, so that it takes no more height than this many shelves. */
const MAX_FULL_SIZE_SHELVES = 6;

interface Props {
  library: Library;
  bookcase: Bookcase;
  width: number;
  onPress: () => void;
  onMenu: (piece: Piece) => void;
}

export function BookcaseMiniature(props: Props): ReactElement {
  const { library, bookcase, width, onPress, onMenu } = props;
  const { t } = useTranslation('shelf');
  const styles = useStyles();
  const { id, name, kind } = bookcase;
  const tiers = tiersOf(library, id);
  const shelves = tiers.map(({ front }) => orderedBooks(library, front.id));
  return (
    <View style={{ width }}>
      <Tappable onPress={onPress}>
        {kind === 'shelves' ? (
          <>
            <View style={styles.frame}>
              <View style={styles.back}>
                <MiniShelves
                  shelves={shelves.length > 0 ? shelves : [[]]}
                  backRows={tiers.map(({ back }) => back && orderedBooks(library, back.id))}
                  width={width - 2 * miniFrame}
                  scale={miniScale * Math.min(1, MAX_FULL_SIZE_SHELVES / shelves.length)}
                />
              </View>
            </View>
            <View style={styles.feet} />
          </>
        ) : (
          <MiniPileOrBox
            kind={kind}
            books={shelves.flat()}
            width={width}
            maxHeight={miniWidth}
            scale={glimpseScale}
          />
        )}
        <View style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Meta
            parts={t('books', { count: countBooksIn(library, 'bookcase', id) })}
            numberOfLines={1}
          />
        </View>
      </Tappable>
      <OptionsButton
        piece={{ entity: 'bookcase', id, name }}
        variant="bare"
        style={styles.options}
        onMenu={onMenu}
      />
    </View>
  );
}

const useStyles = makeStyles(({ radius, scheme, size, space }) => {
  const { back, edge, frame, sideShadow } = woods[scheme];
  return {
    frame: {
      padding: miniFrame,
      borderRadius: radius.xs,
      borderTopWidth: size.border,
      borderColor: edge,
      backgroundColor: frame,
    },
    back: { backgroundColor: back, boxShadow: sideShadow },
    feet: {
      height: miniFrame,
      marginHorizontal: space.sm,
      borderLeftWidth: space.md,
      borderRightWidth: space.md,
      borderColor: frame,
    },
    words: { paddingTop: space.sm, paddingRight: space.xxxl },
    options: { position: 'absolute', right: -space.sm, bottom: -space.xs },
  };
});
