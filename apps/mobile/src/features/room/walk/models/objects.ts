import type { RoomObjectType } from '@rafta/types';
import { armchair } from './armchair';
import { cat } from './cat';
import { clock } from './clock';
import { fireplace } from './fireplace';
import type { Part } from './parts';
import { plant } from './plant';

export const OBJECT_MODELS: Record<RoomObjectType, (minute: number) => Part> = {
  armchair,
  cat,
  clock,
  fireplace,
  plant,
};
