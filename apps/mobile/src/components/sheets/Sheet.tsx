import { useId, useState, type ReactElement } from 'react';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { endTurn, ParentSheet, useSheetTurn } from './sheetTurns';
import { useScreenInFront } from '../layout/useScreenInFront';

export interface SheetProps extends SheetFrameProps {
  visible: boolean;
  /** It has left the screen, so a system picker or another modal can now be shown. */
  onHidden?: () => void;
}

/**
 * A bottom sheet. It steps aside for a newer sheet or screen and comes back afterwards;
 * to lay one sheet over another, make it the other's child.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { visible, onHidden } = props;
  const id = useId();
  const inFront = useScreenInFront();
  const { turn, staying } = useSheetTurn(id, visible && inFront);
  // Callers forget their subject as they close, so the sheet slides away with what it last showed.
  const [shown, setShown] = useState(props);
  if (visible && shown !== props) setShown(props);

  if (turn === undefined) return null;
  return (
    <ParentSheet value={id}>
      <SheetFrame
        key={turn}
        {...shown}
        staying={staying}
        onGone={() => endTurn(id, visible ? undefined : onHidden)}
      />
    </ParentSheet>
  );
}
