import { addObject } from '@rafta/logic/room';
import type { RoomObjectType } from '@rafta/types';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Measured } from '@/components/layout/Measured';
import { Text } from '@/components/text/Text';
import { useEntitlement } from '@/state/plan';
import { save } from '@/state/save';
import { makeStyles } from '@/theme';
import { MoveBar } from './controls/MoveBar';
import { ObjectTiles } from './controls/ObjectTiles';
import { DepthView } from './depth/DepthView';
import type { Camera } from './depth/useCamera';
import { useRoom } from './useRoom';
import { useWalkIn } from './useWalkIn';

/** The depth view, above the controls that furnish it. */
export function RoomArranger({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation('room');
  const styles = useStyles();
  const room = useRoom(roomId);
  const walkIn = useWalkIn();
  const isFree = useEntitlement(({ plan }) => plan === 'free');
  const camera = useRef<Camera>(null);
  const [selectedId, select] = useState<string>();
  const selected = room.objects.find(({ id }) => id === selectedId);
  const hint = room.objects.length > 0 ? 'dragHint' : 'emptyHint';
  const roomWidth = room.layout.width;

  const add = (type: RoomObjectType): Promise<boolean> => {
    const middle = camera.current?.x.get() ?? roomWidth / 2;
    return save((library) => addObject(library, { roomId, type, roomWidth, middle }));
  };
  return (
    <>
      <Measured>
        {(width, height) => (
          <DepthView
            room={room}
            width={width}
            height={height}
            selectedId={selectedId}
            onSelect={select}
            cameraRef={camera}
          />
        )}
      </Measured>
      <View style={styles.controls}>
        <Text variant="small" tone="muted" align="center">
          {t(room.layout.bookcases.length > 0 ? hint : 'noBookcases')}
        </Text>
        {selected ? (
          <MoveBar object={selected} roomWidth={roomWidth} onDone={() => select(undefined)} />
        ) : (
          <ObjectTiles room={room} onAdd={add} />
        )}
        <Button
          icon={isFree ? Lock : Footprints}
          label={t('walk.enter')}
          onPress={() => walkIn({ roomId })}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  controls: {
    width: '100%',
    maxWidth: size.sheet,
    alignSelf: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingBottom: space.lg,
    paddingHorizontal: space.xl,
  },
}));
