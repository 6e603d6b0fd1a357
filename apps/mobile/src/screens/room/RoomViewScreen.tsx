import { space } from '@rafta/tokens';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import { useNewBookcase } from '@/features/library/furniture/useNewBookcase';
import { roomCounts } from '@/entities/shelf/placeNames';
import { RoomArranger } from '@/features/room/RoomArranger';
import type { ScreenProps } from '@/lib/navigation';
import { useLibrary, useRow } from '@/state/records';
import { RoomSounds } from '@/features/sounds/players';

interface Params {
  roomId: string;
  /** Why the reader is here and not in the 3D room. */
  notice?: 'unsupported' | 'failed';
}

export function RoomViewScreen({ navigation, route }: ScreenProps<Params>): ReactElement {
  const { roomId, notice } = route.params;
  const { t } = useTranslation('room');
  const { t: places } = useTranslation('shelf');
  const library = useLibrary();
  const room = useRow('room', roomId);
  const newBookcase = useNewBookcase(roomId);
  if (!room) return <MissingFurniture />;

  const header = (
    <TopBar
      title={room.name}
      meta={roomCounts(places, library, roomId)}
      onClose={navigation.goBack}
      actions={
        <IconButton icon={Plus} label={places('create.bookcase')} onPress={newBookcase.open} />
      }
    />
  );
  return (
    <Screen header={header} scroll={false}>
      {notice && (
        <Notice
          tone="warning"
          message={t(notice === 'failed' ? 'walk.failed' : 'walk.unsupported')}
          style={styles.notice}
        />
      )}
      <RoomArranger key={roomId} roomId={roomId} />
      <RoomSounds roomId={roomId} />
      {newBookcase.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.xl, marginBottom: space.md },
});
