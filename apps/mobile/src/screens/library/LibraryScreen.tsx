import { orderedRooms } from '@rafta/logic/shelving';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/layout/Screen';
import { TwoPane } from '@/components/layout/TwoPane';
import { LibraryHeader } from '@/features/library/rooms/LibraryHeader';
import { LibraryLinks } from '@/features/library/rooms/LibraryLinks';
import { RoomList } from '@/features/library/rooms/RoomList';
import { RoomPane } from '@/features/library/rooms/RoomPane';
import { UnfinishedSort } from '@/features/library/sorting/UnfinishedSort';
import { LoanSummary } from '@/features/people/loans/LoanSummary';
import { UpdateNotice } from '@/features/account/sync/UpdateNotice';
import { lazyComponent } from '@/lib/lazyComponent';
import { useNavigation } from '@/lib/navigation';
import { useLibrary } from '@/state/records';
import { useLayout, useTheme } from '@/theme';
import { SyncBadge } from '@/features/account/sync/SyncSummary';

const RoomPreview = lazyComponent(() => import('@/features/room/RoomPreview'), 'RoomPreview');

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const rooms = orderedRooms(useLibrary());
  const { size, space } = useTheme();
  const { contentWidth, gutter, sizeClass } = useLayout();
  const insets = useSafeAreaInsets();
  const isWide = sizeClass === 'wide';
  const [chosenId, setChosenId] = useState<string>();
  const shown = isWide ? (rooms.find(({ id }) => id === chosenId) ?? rooms[0]) : undefined;
  // Worked out, since measuring would leave the first frame without its rooms.
  const width = shown ? size.pane - size.border : contentWidth - insets.left - insets.right;
  const open = (roomId: string): void =>
    isWide ? setChosenId(roomId) : navigation.navigate('Room', { roomId });

  const list = (
    <Screen header={<LibraryHeader badge={<SyncBadge />} />} scroll={false}>
      <UpdateNotice />
      <UnfinishedSort
        onResume={() => navigation.navigate('Reshelve')}
        style={{ marginHorizontal: gutter, marginBottom: space.md }}
      />
      <LoanSummary />
      <RoomList width={width} selectedId={shown?.id} onOpen={open} />
      <LibraryLinks />
    </Screen>
  );
  return shown ? (
    <TwoPane
      primary={list}
      secondary={<RoomPane key={shown.id} room={shown} Preview={RoomPreview} />}
    />
  ) : (
    list
  );
}
