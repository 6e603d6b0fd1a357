import * as z from 'zod';
import { id } from '../fields';
import { IN_ROOM, recordKind } from './kind';

export const ROOM_OBJECT_TYPES = ['armchair', 'cat', 'fireplace', 'clock', 'plant'] as const;
export type RoomObjectType = (typeof ROOM_OBJECT_TYPES)[number];

const fraction = z.number().min(0).max(1);

/** A record of its own, so that objects placed on two devices merge by id. */
export const roomObject = recordKind(
  { roomId: id, type: z.enum(ROOM_OBJECT_TYPES), x: fraction, depth: fraction },
  { defaults: { x: 0.5, depth: 0.5 }, references: [IN_ROOM] },
);
