import { firstBooksIn, MIN_THICKNESS } from '@rafta/logic/shelving';
import type { Library } from '@rafta/logic/sync';
import { bookcaseSize } from '@rafta/tokens';
import type { Room } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import { OptionsButton } from '../furniture/OptionsButton';
import type { Piece } from '../furniture/useFurnitureMenu';
import { roomCounts } from '@/entities/shelf/placeNames';
import { MiniShelves } from '@/entities/shelf/MiniShelves';

interface Props {
  library: Library;
  room: Room;
  width: number;
  selected: boolean;
  onPress: () => void;
  onMenu: (piece: Piece) => void;
}

export function RoomCard({ library, room, width, selected, onPress, onMenu }: Props): ReactElement {
  const { t } = useTranslation('shelf');
  const { size, space } = useTheme();
  const styles = useStyles();
  const { id, name } = room;
  const shelfWidth = width - 2 * (space.lg + size.border);
  const mostBooks = Math.ceil(shelfWidth / bookcaseSize.glimpseScale / MIN_THICKNESS);
  return (
    <View>
      <Card onPress={onPress} tone={selected ? 'accent' : undefined} style={styles.card}>
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Meta parts={roomCounts(t, library, id)} />
        </View>
        <MiniShelves
          shelves={[firstBooksIn(library, id, mostBooks)]}
          width={shelfWidth}
          scale={bookcaseSize.glimpseScale}
        />
      </Card>
      <OptionsButton
        piece={{ entity: 'room', id, name }}
        onMenu={onMenu}
        variant="bare"
        style={styles.options}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xs, marginTop: space.md },
  words: { gap: space.xxs, paddingRight: space.xxxl },
  options: { position: 'absolute', top: space.xl, right: space.xs },
}));
