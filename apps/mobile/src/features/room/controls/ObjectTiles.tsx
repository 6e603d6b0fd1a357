import { removeObject } from '@rafta/logic/room';
import { roomSize, TIGHT_TEXT_SCALE } from '@rafta/tokens';
import { ROOM_OBJECT_TYPES, type RoomObjectType } from '@rafta/types';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Deferred } from '@/components/layout/Deferred';
import { Icon } from '@/components/text/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { saveWithUndo } from '@/state/undo';
import { makeStyles, useTheme } from '@/theme';
import { OBJECT_DRAWINGS } from '../depth/drawings';
import type { FurnishedRoom } from '../useRoom';

interface Props {
  room: FurnishedRoom;
  onAdd: (type: RoomObjectType) => unknown;
}

/** One tile a kind of object, which puts it in the room or takes it out. */
export function ObjectTiles({ room, onAdd }: Props): ReactElement {
  const { t } = useTranslation('room');
  const { accent, size } = useTheme();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('inRoom')} style={styles.row}>
      {ROOM_OBJECT_TYPES.map((type) => {
        const { Picture } = OBJECT_DRAWINGS[type];
        const object = room.objects.find((each) => each.type === type);
        const present = object !== undefined;
        return (
          <Tappable
            key={type}
            role="checkbox"
            aria-checked={present}
            onPress={() =>
              object
                ? saveWithUndo(t('removed'), (library) => removeObject(library, object.id))
                : onAdd(type)
            }
            style={[styles.tile, present && styles.present]}
          >
            <View style={styles.picture}>
              <Deferred>
                <Picture minute={room.minute} still />
              </Deferred>
            </View>
            <Text
              variant="tab"
              tone={present ? 'accent' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            >
              {t(`objects.${type}`)}
            </Text>
            <View style={styles.mark}>
              <Icon
                icon={present ? Check : Plus}
                size={size.iconTiny}
                color={present ? accent.text : undefined}
              />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  row: { flexDirection: 'row', gap: space.inline },
  tile: {
    flex: 1,
    minHeight: roomSize.tile,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  present: { borderColor: accent.line, backgroundColor: accent.tint },
  picture: { width: roomSize.tilePicture, height: roomSize.tilePicture },
  mark: { position: 'absolute', top: space.xs, right: space.xs },
}));
