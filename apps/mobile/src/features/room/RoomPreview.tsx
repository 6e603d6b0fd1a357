import { roomColors, roomSize, translucent } from '@rafta/tokens';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Deferred } from '@/components/layout/Deferred';
import { Icon } from '@/components/text/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { makeStyles, useTheme } from '@/theme';
import { FloorObject } from './depth/FloorObject';
import { Scenery } from './depth/Scenery';
import { useCamera } from './depth/useCamera';
import { useRoom } from './useRoom';

/** The picture is cropped at ceiling and floor, to bring the bookcases nearer. */
const ZOOM = 1.3;
const UNDER_WORDS = [0, 0.7, 0.9].map((alpha) => translucent(roomColors.shadow, alpha));

interface Props {
  roomId: string;
  width: number;
}

function StillRoom({ roomId, width, height }: Props & { height: number }): ReactElement {
  // A reader who comes back from moving books gets the screen first, and then the new picture.
  const room = useDeferredValue(useRoom(roomId));
  const camera = useCamera(room.layout, width, height);
  return (
    <>
      <Scenery camera={camera} layout={room.layout} light={room.light} />
      {room.objects.map((object) => (
        <FloorObject key={object.id} camera={camera} room={room} object={object} />
      ))}
    </>
  );
}

/** A live picture of the room, which opens it. */
export function RoomPreview({ roomId, width }: Props): ReactElement {
  const { t } = useTranslation('room');
  const { accent, size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const height = Math.max(roomSize.preview, width / 2);
  return (
    <Tappable onPress={() => navigation.navigate('RoomView', { roomId })} style={styles.card}>
      <View
        aria-hidden
        collapsable={false}
        style={[
          styles.picture,
          { width, height: height * ZOOM, marginVertical: (height * (1 - ZOOM)) / 2 },
        ]}
      >
        <Deferred>
          <StillRoom roomId={roomId} width={width} height={height * ZOOM} />
        </Deferred>
      </View>
      <View style={styles.foot}>
        <LinearGradient colors={UNDER_WORDS} style={StyleSheet.absoluteFill} />
        <Text variant="heading" style={styles.words}>
          {t('open')}
        </Text>
        <View style={styles.arrow}>
          <Icon icon={ArrowRight} size={size.iconMedium} color={accent.onSolid} />
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  card: {
    overflow: 'hidden',
    marginVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: roomColors.walnut.dark,
  },
  picture: { overflow: 'hidden', pointerEvents: 'none' },
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.lg,
    paddingBottom: space.md,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1, color: colors.onScrim },
  arrow: {
    width: size.tileSmall,
    height: size.tileSmall,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: accent.solid,
  },
}));
