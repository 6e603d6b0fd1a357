import { nudgeObject, type Nudge } from '@rafta/logic/room';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Tappable } from '@/components/controls/Tappable';
import { save } from '@/state/save';
import { describeSpot, NUDGE_ICONS } from '../controls/nudges';
import { FloorObject, type FloorObjectProps } from './FloorObject';
import { useObjectDrag } from './useObjectDrag';

interface Props extends FloorObjectProps {
  roomPan: PanGesture;
  selected: boolean;
  onSelect: () => void;
}

export function MovableObject({ roomPan, selected, onSelect, ...placed }: Props): ReactElement {
  const { camera, object, room } = placed;
  const { t } = useTranslation('room');
  const { drag, held } = useObjectDrag(camera, object, room.layout.width, roomPan);
  return (
    <FloorObject {...placed} held={held} selected={selected}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Tappable
            label={`${t(`objects.${object.type}`)}: ${describeSpot(t, object.spot)}`}
            accessibilityHint={t('objectHint')}
            accessibilityActions={NUDGE_ICONS.map(([name]) => ({
              name,
              label: t(`nudge.${name}`),
            }))}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              save((library) =>
                nudgeObject(library, object.id, actionName as Nudge, room.layout.width),
              )
            }
            onPress={onSelect}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </GestureDetector>
    </FloorObject>
  );
}
