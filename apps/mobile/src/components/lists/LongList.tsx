import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { omit } from 'es-toolkit';
import {
  Activity,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard } from 'react-native';
import { coveredScreensKeepLayout } from '@/device/platformViews';
import { useLayout, useTheme } from '@/theme';

/** FlashList's own choice on a phone. In a browser it would draw twice as far. */
const DRAW_AHEAD = 250;

/** FlashList lays the whole screen out again for each batch of its first rows, which it draws in twos. */
const FIRST_ROWS = { initialDrawBatchSize: 8 };

export interface ListControls {
  /** Puts that row at the top, with no animation. Resolves once the list has settled. */
  jumpTo(index: number): Promise<void>;
}

interface Props<Item> extends FlashListProps<Item> {
  /** What is being listed, such as a query. When it changes the list returns to its top. */
  subject?: string;
  controls?: Ref<ListControls>;
}

/** A list that fills a screen, however many rows it holds. */
export function LongList<Item>(props: Props<Item>): ReactElement {
  const { gutter } = useLayout();
  const { space } = useTheme();
  const list = useRef<FlashListRef<Item>>(null);
  // With rows that measure zero, a running FlashList would mount every one of them.
  const measurable = useIsFocused() || coveredScreensKeepLayout;

  // A paused FlashList fails on a shorter list, so it keeps its rows until it is running again.
  const [running, setRunning] = useState(measurable);
  const [lastShown, setLastShown] = useState(props);
  const shown = measurable && running ? props : lastShown;
  if (shown !== lastShown) setLastShown(shown);
  useEffect(() => setRunning(measurable), [measurable]);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [props.subject]);
  useImperativeHandle(props.controls, () => ({
    jumpTo: async (index) => list.current?.scrollToIndex({ index, animated: false }),
  }));

  return (
    <Activity mode={measurable ? 'visible' : 'hidden'}>
      <FlashList
        ref={list}
        testID="long-list"
        drawDistance={DRAW_AHEAD}
        overrideProps={FIRST_ROWS}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: space.xxl }}
        {...omit(shown, ['subject', 'controls'])}
      />
    </Activity>
  );
}
