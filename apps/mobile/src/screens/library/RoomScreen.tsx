import type { ReactElement } from 'react';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import { RoomPane } from '@/features/library/rooms/RoomPane';
import type { ScreenProps } from '@/lib/navigation';
import { useRow } from '@/state/records';
import { RoomPreview } from '@/features/room/RoomPreview';

interface Params {
  roomId: string;
}

export function RoomScreen({ route, navigation }: ScreenProps<Params>): ReactElement {
  const room = useRow('room', route.params.roomId);
  return room ? (
    <RoomPane room={room} Preview={RoomPreview} onBack={navigation.goBack} />
  ) : (
    <MissingFurniture />
  );
}
