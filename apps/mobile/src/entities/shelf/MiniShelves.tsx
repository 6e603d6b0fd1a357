import type { Book } from '@rafta/types';
import { memo, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';
import { sketchShelves } from './sketch';
import { SketchView, useSketchStyle } from './SketchView';

interface Props {
  shelves: readonly (readonly Book[])[];
  /** The books behind each shelf that has a back row. */
  backRows?: readonly (readonly Book[] | undefined)[];
  width: number;
  scale: number;
}

const holdsSameBooks = (before: Props, after: Props): boolean =>
  before.width === after.width &&
  before.scale === after.scale &&
  before.shelves.length === after.shelves.length &&
  before.shelves.every(
    (books, row) =>
      shallow(books, after.shelves[row]) && shallow(before.backRows?.[row], after.backRows?.[row]),
  );

/** Real spines in miniature. */
export const MiniShelves = memo(function MiniShelves(props: Props): ReactElement {
  const { shelves, backRows, width, scale } = props;
  const style = useSketchStyle();
  const tiers = shelves.map((front, row) => ({ front, back: backRows?.[row] }));
  const sketch = sketchShelves(tiers, width / scale, style);
  return <SketchView sketch={sketch} width={width} height={sketch.height * scale} />;
}, holdsSameBooks);
