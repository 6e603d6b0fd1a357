import { useEffect, useEffectEvent, useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lazyComponent } from '@/lib/lazyComponent';
import { showToast } from '@/state/toasts';
import type { SheetFrameProps, SheetPresentation } from './SheetFrame';
import { releaseSlot, ParentSheetContext, useSheetSlot } from './sheetQueue';
import { useScreenFocused } from '../layout/useScreenFocused';

/** A sheet that is closed before its frame has loaded has nothing to slide away. */
function AwaitedFrame({ isOpen, onClosed }: SheetPresentation): null {
  useEffect(() => {
    if (!isOpen) onClosed();
  }, [isOpen, onClosed]);
  return null;
}

function MissingFrame(props: SheetPresentation): ReactElement {
  const { t } = useTranslation('shell');
  const giveUp = useEffectEvent(() => {
    showToast(t('loadFailed'), { tone: 'danger' });
    props.onClose();
  });
  useEffect(() => giveUp(), []);
  return <AwaitedFrame {...props} />;
}

/** Its gesture and animation libraries are a fifth of what a start would otherwise load. */
export const SheetFrame = lazyComponent(() => import('./SheetFrame'), 'SheetFrame', {
  Loading: AwaitedFrame,
  Failed: MissingFrame,
});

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
