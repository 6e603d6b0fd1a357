import { booksBetween, type RoomLayout } from '@rafta/logic/room';
import { useFrame } from '@react-three/fiber';
import { useMemo, type ReactElement } from 'react';
import { bindingsOf, titlesOf } from '../models/books';
import { timberBetween } from '../models/timber';
import { LEGIBLE } from '../shaders/books';
import { SIGHT } from '../shaders/light';
import type { Materials } from './Materials';
import { Stretches, type Recipe } from './Stretches';
import { useOwned } from './useOwned';

function Nearby({ layout, length, reach, material, build }: Recipe): ReactElement {
  const stretches = useOwned(
    useMemo(
      () => new Stretches({ layout, length, reach, material, build }),
      [layout, length, reach, material, build],
    ),
  );
  useFrame(({ camera }) => stretches.follow(camera.position));
  return <primitive object={stretches.group} />;
}

const bindings: Recipe['build'] = (...stretch) => bindingsOf(booksBetween(...stretch));
const titles: Recipe['build'] = (...stretch) => titlesOf(booksBetween(...stretch));

export function Shelving({
  layout,
  materials,
}: {
  layout: RoomLayout;
  materials: Materials;
}): ReactElement {
  return (
    <>
      <Nearby
        layout={layout}
        length={SIGHT}
        reach={SIGHT}
        material={materials.timber}
        build={timberBetween}
      />
      <Nearby
        layout={layout}
        length={SIGHT / 2}
        reach={SIGHT}
        material={materials.books}
        build={bindings}
      />
      <Nearby
        layout={layout}
        length={LEGIBLE / 2}
        reach={LEGIBLE}
        material={materials.letters}
        build={titles}
      />
    </>
  );
}
