import { layOutShelf, SPINE_HEIGHT, spineOf } from '@rafta/logic/shelving';
import { bookcaseSize, woods } from '@rafta/tokens';
import type { Book } from '@rafta/types';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';
import { useTheme } from '@/theme';
import { useLentIds } from '@/entities/loan/useLentIds';

const { board, endPadding, headroom, spineEnd } = bookcaseSize;

// Drawn at the bookcase screen's own size, then scaled down as a whole.
const BOARD = board / 2;
const FLOOR = SPINE_HEIGHT.max + headroom;
const PITCH = FLOOR + BOARD;
const LINE = 3;
const LETTER = 4;

const rectangle = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

const trace = (paths: Map<string, string>, color: string, outline: string): unknown =>
  paths.set(color, (paths.get(color) ?? '') + outline);

interface Props {
  shelves: readonly (readonly Book[])[];
  width: number;
  scale: number;
}

const holdsSameBooks = (before: Props, after: Props): boolean =>
  before.width === after.width &&
  before.scale === after.scale &&
  before.shelves.length === after.shelves.length &&
  before.shelves.every((books, row) => shallow(books, after.shelves[row]));

/** Real spines in miniature, as one path a colour however many books there are. */
export const MiniShelves = memo(function MiniShelves({
  shelves,
  width,
  scale,
}: Props): ReactElement {
  const { opacity, scheme } = useTheme();
  const lentIds = useLentIds();
  const length = width / scale;
  const bodies = new Map<string, string>();
  const inks = new Map<string, string>();

  for (const [row, books] of shelves.entries()) {
    const floor = row * PITCH + FLOOR;
    trace(bodies, woods[scheme].frame, rectangle(0, floor, length, BOARD));
    trace(bodies, woods[scheme].edge, rectangle(0, floor, length, LINE));
    for (const { book, left } of layOutShelf(books, { from: 0, to: length }).slots) {
      const { thickness, height, color, ink, trim } = spineOf(book);
      const x = endPadding + left;
      if (x + thickness > length || lentIds.has(book.id)) continue;
      const title = Math.min(book.title.length * LETTER, height / 2);
      trace(bodies, color, rectangle(x, floor - height, thickness - 1, height));
      trace(
        inks,
        ink,
        rectangle(x + (thickness - LINE) / 2, floor - (height + title) / 2, LINE, title),
      );
      if (trim === 'plain') continue;
      trace(inks, ink, rectangle(x, floor - height + spineEnd - LINE, thickness - 1, LINE));
      trace(inks, ink, rectangle(x, floor - spineEnd, thickness - 1, LINE));
    }
  }

  const height = shelves.length * PITCH;
  return (
    <Svg aria-hidden width={width} height={height * scale} viewBox={`0 0 ${length} ${height}`}>
      {Array.from(bodies, ([color, d]) => (
        <Path key={color} d={d} fill={color} />
      ))}
      {Array.from(inks, ([color, d]) => (
        <Path key={color} d={d} fill={color} fillOpacity={opacity.disabled} />
      ))}
    </Svg>
  );
}, holdsSameBooks);
