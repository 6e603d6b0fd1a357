import { booksBetween, type RoomLayout } from '@rafta/logic/room';
import { useFrame } from '@react-three/fiber';
import { flow } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { bindingsOf, titlesOf } from '../models/books';
import { timberBetween } from '../models/timber';
import { LEGIBLE } from '../shaders/books';
import { SIGHT } from '../shaders/light';
import type { Materials } from './Materials';
import { Stretches } from './Stretches';
import { useOwned } from './useOwned';

const KINDS = {
  timber: { length: SIGHT, reach: SIGHT, build: timberBetween },
  books: { length: SIGHT / 2, reach: SIGHT, build: flow(booksBetween, bindingsOf) },
  letters: { length: LEGIBLE / 2, reach: LEGIBLE, build: flow(booksBetween, titlesOf) },
};

interface Props {
  kind: keyof typeof KINDS;
  layout: RoomLayout;
  materials: Materials;
}

export function Shelving({ kind, layout, materials }: Props): ReactElement {
  const stretches = useOwned(
    useMemo(
      () => new Stretches({ ...KINDS[kind], layout, material: materials[kind] }),
      [kind, layout, materials],
    ),
  );
  useFrame(({ camera }) => stretches.follow(camera.position));
  return <primitive object={stretches.group} />;
}
