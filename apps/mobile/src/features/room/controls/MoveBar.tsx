import { nudgeObject, removeObject, type PlacedObject } from '@rafta/logic/room';
import { roomSize } from '@rafta/tokens';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Meta } from '@/components/text/Meta';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { saveMove, saveWithUndo } from '@/state/undo';
import { makeStyles } from '@/theme';
import { describeSpot, NUDGE_ICONS } from '../nudges';

interface Props {
  object: PlacedObject;
  roomWidth: number;
  onDone: () => void;
}

/** Moves the chosen object step by step, for a screen reader, a keyboard or an unsteady hand. */
export function MoveBar({ object, roomWidth, onDone }: Props): ReactElement {
  const { t } = useTranslation('room');
  const { t: common } = useTranslation('common');
  const styles = useStyles();
  const name = t(`objects.${object.type}`);
  const place = describeSpot(t, object.spot);
  useAnnouncement(place);
  return (
    <View role="toolbar" aria-label={name} style={styles.bar}>
      <Meta role="status" aria-label={`${name}: ${place}`} parts={name} align="center" />
      <View style={styles.buttons}>
        <IconButton
          icon={Trash}
          variant="bare"
          label={t('remove')}
          onPress={() => saveWithUndo(t('removed'), (library) => removeObject(library, object.id))}
        />
        {NUDGE_ICONS.map(([way, icon]) => (
          <IconButton
            key={way}
            icon={icon}
            label={t(`nudge.${way}`)}
            onPress={() => saveMove((library) => nudgeObject(library, object.id, way, roomWidth))}
          />
        ))}
        <IconButton icon={Check} variant="tinted" label={common('done')} onPress={onDone} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bar: {
    minHeight: roomSize.tile,
    justifyContent: 'center',
    gap: space.xxs,
    paddingTop: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
}));
