import {
  daylightAt,
  layOutRoom,
  placeObjects,
  type Daylight,
  type PlacedObject,
  type RoomLayout,
} from '@rafta/logic/room';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useChildren, useLibrary } from '@/state/records';

const CLOCK_CHECK_MS = 1000;

export interface FurnishedRoom {
  layout: RoomLayout;
  objects: PlacedObject[];
  /** Since local midnight. */
  minute: number;
  light: Daylight;
}

function minuteNow(): number {
  const now = new Date();
  return now.getHours() * 60 + now.getMinutes();
}

function useMinute(): number {
  const focused = useIsFocused();
  const [minute, setMinute] = useState(minuteNow);
  useEffect(() => {
    if (!focused) return undefined;
    const timer = setInterval(() => setMinute(minuteNow()), CLOCK_CHECK_MS);
    return () => clearInterval(timer);
  }, [focused]);
  return minute;
}

/** All that either view draws. Each part keeps its identity until it changes. */
export function useRoom(roomId: string): FurnishedRoom {
  const library = useLibrary();
  const rows = useChildren('roomObject', roomId);
  const minute = useMinute();
  const layout = useMemo(() => layOutRoom(library, roomId), [library, roomId]);
  const objects = useMemo(() => placeObjects(rows, layout.width), [rows, layout.width]);
  const light = daylightAt(minute);
  return { layout, objects, minute, light };
}
