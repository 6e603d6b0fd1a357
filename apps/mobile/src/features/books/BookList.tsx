import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { coveredScreensKeepLayout } from '../../device/coveredScreens';
import { useLayout, useTheme } from '../../theme';

interface Props<Item> extends FlashListProps<Item> {
  /** What is being listed, such as a query. When it changes the list returns to its top. */
  subject?: string;
}

/** A list that fills a screen, however many books it holds. */
export function BookList<Item>({ subject, ...props }: Props<Item>): ReactElement | null {
  const { gutter } = useLayout();
  const { space } = useTheme();
  const focused = useIsFocused();
  const list = useRef<FlashListRef<Item>>(null);
  const topIndex = useRef(0);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  // With rows that measure zero, FlashList would mount every one of them.
  if (!focused && !coveredScreensKeepLayout) return null;
  return (
    <FlashList
      ref={list}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: space.xxl }}
      onScroll={() => {
        topIndex.current = list.current?.getFirstVisibleIndex() ?? topIndex.current;
      }}
      onLoad={() => {
        if (topIndex.current > 0) void list.current?.scrollToIndex({ index: topIndex.current });
      }}
      {...props}
    />
  );
}
