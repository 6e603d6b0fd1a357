import { roomColors } from '@rafta/tokens';
import { Canvas } from '@react-three/fiber';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Measured } from '@/components/layout/Measured';
import { useRoom } from '../useRoom';
import { LookSurface } from './LookSurface';
import { Scene } from './scene/Scene';
import { DRAW_DISTANCE } from './shaders/light';
import { useWalker, type Target } from './useWalker';
import { WalkControls } from './WalkControls';

const CAMERA = { near: 0.12, far: DRAW_DISTANCE + 1 };
const HAZE = roomColors.walnut.dark;

/** A separate component, so that a change of caption does not reconfigure the canvas. */
function Picture(scene: ComponentProps<typeof Scene>): ReactElement {
  return (
    <View style={styles.picture}>
      <Canvas flat frameloop="demand" camera={CAMERA}>
        <color attach="background" args={[HAZE]} />
        <Scene {...scene} />
      </Canvas>
    </View>
  );
}

/** The entry to all 3D code, which nothing imports except lazily. */
export default function Walk({ name, target }: { name: string; target: Target }): ReactElement {
  const { t } = useTranslation('room');
  const room = useRoom(target.roomId);
  const walking = useWalker(room, target);
  return (
    <View style={styles.screen}>
      <Picture room={room} walker={walking.walker} onStep={walking.onStep} />
      <Measured>
        {(width, height) => (
          <LookSurface
            label={t('walk.scene', { name })}
            width={width}
            height={height}

            act={walking.act}
          />
        )}
      </Measured>
      <WalkControls name={name} walking={walking} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: HAZE },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
