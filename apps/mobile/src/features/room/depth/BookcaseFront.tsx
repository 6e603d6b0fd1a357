import {
  BOOKCASE,
  booksBetween,
  type PlacedBook,
  type PlacedBookcase,
  type RoomLayout,
} from '@rafta/logic/room';
import { asLocked, CARTON_BEFORE_BOOKS, CARTON_BEHIND_BOOKS } from '@rafta/logic/shelving';
import { partition, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { G, Image } from 'react-native-svg';
import { Tappable } from '@/components/controls/Tappable';
import { useCoverUri } from '@/entities/cover/useCoverUri';
import { useIsLocked } from '@/state/plan';
import {
  bindingLayers,
  boardShadows,
  carcassLayers,
  cartonLayers,
  CROWN_OVERHANG,
  inkLayers,
  shadeOver,
} from './bookcaseLayers';
import { Cutout } from './Cutout';
import { CM_PER_METRE, Drawing, Layers, type Frame } from './paint';
import type { Camera } from './useCamera';

interface Props {
  camera: Camera;
  layout: RoomLayout;
  placed: PlacedBookcase;
  /** The part of it to draw: all of it, unless it is longer than the view. */
  from: number;
  to: number;
  onOpen?: (bookcaseId: string) => void;
}

export function BookcaseFront(props: Props): ReactElement {
  const { camera, layout, placed, from, to, onOpen } = props;
  const { t } = useTranslation('shelf');
  const isLocked = useIsLocked();
  const books = booksBetween(layout, from, to).map((one) =>
    isLocked(one.book.id) ? { ...one, look: asLocked(one.look) } : one,
  );
  const [behind, inFront] = partition(books, ({ setback }) => setback > 0);
  const { id, name, kind } = placed.bookcase;
  const count = sumBy(placed.shelves, (shelf) => shelf.books.length);
  const frame: Frame = [
    (from - placed.x - CROWN_OVERHANG) * CM_PER_METRE,
    -placed.height * CM_PER_METRE,
    (to - from + 2 * CROWN_OVERHANG) * CM_PER_METRE,
    placed.height * CM_PER_METRE,
  ];
  const drawing = (
    <Drawing frame={frame}>
      <G transform={`translate(${-placed.x * CM_PER_METRE} 0)`}>
        {kind === 'shelves' && <Layers layers={carcassLayers(placed, from, to)} />}
        {kind === 'box' && <Layers layers={cartonLayers(placed, CARTON_BEHIND_BOOKS)} />}
        <Spines books={behind} />
        <Layers layers={shadeOver(behind)} opacity={0.32} />
        <Spines books={inFront} />
        {kind === 'box' && <Layers layers={cartonLayers(placed, CARTON_BEFORE_BOOKS)} />}
        <Layers layers={boardShadows(placed)} opacity={0.13} />
      </G>
    </Drawing>
  );
  return (
    <Cutout camera={camera} x={placed.x} z={BOOKCASE.depth} frame={frame} touchable>
      {drawing}
      {onOpen && (
        <Tappable
          label={t('openList', { name, books: t('books', { count }) })}
          onPress={() => onOpen(id)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Cutout>
  );
}

function Spines({ books }: { books: PlacedBook[] }): ReactElement {
  return (
    <>
      <Layers layers={bindingLayers(books)} />
      <Layers layers={inkLayers(books)} opacity={0.62} />
      {books.map((one) => one.look.photo && <SpinePhoto key={one.book.id} placed={one} />)}
    </>
  );
}

function SpinePhoto({ placed }: { placed: PlacedBook }): ReactElement | null {
  const { x, y, width, height, lying, look } = placed;
  const uri = useCoverUri(look.photo ?? { coverUrl: null });
  if (!uri) return null;
  // The head's left corner, which in a lying book is the lower left one.
  const corner = `${x * CM_PER_METRE} ${-(lying ? y : y + height) * CM_PER_METRE}`;
  return (
    <Image
      href={{ uri }}
      width={(lying ? height : width) * CM_PER_METRE}
      height={(lying ? width : height) * CM_PER_METRE}
      preserveAspectRatio="none"
      transform={`translate(${corner}) rotate(${lying ? -90 : 0})`}
    />
  );
}
