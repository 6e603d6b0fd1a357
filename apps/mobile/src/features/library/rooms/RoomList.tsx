import { orderedRooms } from '@rafta/logic/shelving';
import { bookcaseSize } from '@rafta/tokens';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Skeleton } from '@/components/feedback/Skeleton';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { WhenRead } from '@/entities/WhenRead';
import { useLibrary } from '@/state/records';
import { makeStyles, useLayout, useTheme } from '@/theme';
import { useFurnitureMenu } from '../furniture/useFurnitureMenu';
import { useNewBookcase } from '../furniture/useNewBookcase';
import { NoRooms } from './NoRooms';
import { RoomCard } from './RoomCard';

interface Props {
  width: number;
  selectedId: string | undefined;
  onOpen: (roomId: string) => void;
}

export function RoomList({ width, selectedId, onOpen }: Props): ReactElement {
  const { t } = useTranslation('shelf');
  const styles = useStyles();
  const { gutter } = useLayout();
  const library = useLibrary();
  const menu = useFurnitureMenu();
  const newRoom = useNewBookcase();
  const rooms = orderedRooms(library);
  const { radius, space } = useTheme();
  const loadingCard = (
    <View style={{ marginTop: space.md }}>
      <Skeleton height={bookcaseSize.bay} radius={radius.lg} />
    </View>
  );

  return (
    <>
      <FlatList
        data={rooms}
        initialNumToRender={5}
        maxToRenderPerBatch={1}
        windowSize={3}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
        renderItem={({ item: room }) => (
          <WhenRead fallback={loadingCard}>
            <RoomCard
              library={library}
              room={room}
              width={width - 2 * gutter}
              selected={room.id === selectedId}
              onPress={() => onOpen(room.id)}
              onMenu={menu.open}
            />
          </WhenRead>
        )}
        ListEmptyComponent={<NoRooms onCreate={newRoom.open} />}
        ListFooterComponent={
          rooms.length > 0 ? (
            <ContainerRow create icon={Plus} title={t('create.room')} onPress={newRoom.open} />
          ) : null
        }
      />
      {menu.sheets}
      {newRoom.sheet}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { flexGrow: 1, paddingBottom: space.xxl },
}));
