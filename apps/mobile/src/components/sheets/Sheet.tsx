import { useId, useState, type ReactElement } from 'react';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { releaseSlot, ParentSheetContext, useSheetSlot } from './sheetQueue';
import { useScreenFocused } from '../layout/useScreenFocused';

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
  const isFocused = useScreenFocused();
  const { slot, isOpen } = useSheetSlot(id, visible && isFocused);
  // Callers clear their state on closing, so the sheet slides away with its last props.
  const [shown, setShown] = useState(props);
  if (visible && shown !== props) setShown(props);

  if (slot === undefined) return null;
  return (
    <ParentSheetContext value={id}>
      <SheetFrame
        key={slot}
        {...shown}
        isOpen={isOpen}
        onClosed={() => releaseSlot(id, visible ? undefined : onHidden)}
      />
    </ParentSheetContext>
  );
}
