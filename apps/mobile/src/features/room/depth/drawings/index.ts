import type { RoomObjectType } from '@rafta/types';
import type { ComponentType } from 'react';
import type { Frame } from '../paint';
import { Armchair, ARMCHAIR_FRAME } from './Armchair';
import { Cat, CAT_FRAME } from './Cat';
import { Clock, CLOCK_FRAME } from './Clock';
import { Fireplace, FIREPLACE_FRAME } from './Fireplace';
import type { PictureProps } from './Moving';
import { Plant, PLANT_FRAME } from './Plant';

export const OBJECT_DRAWINGS: Record<
  RoomObjectType,
  { Picture: ComponentType<PictureProps>; frame: Frame }
> = {
  armchair: { Picture: Armchair, frame: ARMCHAIR_FRAME },
  cat: { Picture: Cat, frame: CAT_FRAME },
  fireplace: { Picture: Fireplace, frame: FIREPLACE_FRAME },
  clock: { Picture: Clock, frame: CLOCK_FRAME },
  plant: { Picture: Plant, frame: PLANT_FRAME },
};
