import { size } from '@rafta/tokens';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type LayoutChangeEvent } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { makeStyles, useTheme } from '@/theme';
import { Button } from '../controls/Button';
import { recordTap, shieldLastTap, TapShield } from '../controls/TapShield';
import { Toasts } from '../feedback/Toasts';
import { Text } from '../text/Text';
import { SheetBody, type SheetBodyProps } from './SheetBody';

interface Relayout {
  onScrimLayout: (event: LayoutChangeEvent) => void;
  extraHeight: number;
}

/**
 * The library positions a sheet only when its size changes, and rotating a tablet does not change
 * it. So the sheet gains or loses a hairline whenever the scrim's height changes.
 */
function useRelayoutOnRotate(): Relayout {
  const scrimHeight = useRef<number>(undefined);
  const [grown, setGrown] = useState(false);
  return {
    extraHeight: grown ? size.border : 0,
    onScrimLayout({ nativeEvent: { layout } }) {
      if (layout.height !== (scrimHeight.current ?? layout.height)) setGrown((was) => !was);
      scrimHeight.current = layout.height;
    },
  };
}

export interface SheetFrameProps extends SheetBodyProps {
  /** It holds unsaved typing, so closing asks first. */
  dirty?: boolean;
}

export interface SheetPresentation extends SheetFrameProps {
  isOpen: boolean;
  onClosed: () => void;
}

/** One presentation of a Sheet, from sliding in to sliding out. */
export function SheetFrame(props: SheetPresentation): ReactElement {
  const { isOpen, dirty, onClose, title, footer } = props;
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const styles = useStyles();
  const sheet = useRef<ActionSheetRef>(null);
  const [asking, setAsking] = useState(false);
  const { onScrimLayout, extraHeight } = useRelayoutOnRotate();
  // The library's swipe gesture keeps the handlers of its first render.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  useEffect(() => {
    // The library makes room only for a keyboard that it saw open.
    Keyboard.dismiss();
    if (isOpen) sheet.current?.show();
    else sheet.current?.hide();
  }, [isOpen]);
  useEffect(() => {
    // A double tap must neither answer the sheet that it opens, nor fall through one that it closes.
    shieldLastTap();
    return shieldLastTap;
  }, [isOpen]);

  /** Returns false so that the library never closes the sheet: only `visible` does. */
  function requestClose(): boolean {
    if (!latest.current.isOpen) return false;
    if (latest.current.dirty) setAsking(true);
    else latest.current.onClose();
    return false;
  }

  const question = (
    <>
      <Text role="alert" variant="bodyStrong" align="center" style={styles.question}>
        {t('unsaved')}
      </Text>
      <Button label={t('keepEditing')} variant="muted" onPress={() => setAsking(false)} />
      <Button label={t('discard')} variant="danger" onPress={onClose} />
    </>
  );

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      disableElevation
      overdrawEnabled={false}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      backdropProps={{
        onLayout: onScrimLayout,
        onPressIn: recordTap,
        ...(title
          ? { 'aria-hidden': true, tabIndex: -1 }
          : { role: 'button', 'aria-label': t('close') }),
      }}
      ExtraOverlayComponent={
        <>
          {isOpen && <Toasts />}
          <TapShield />
        </>
      }
      onRequestClose={requestClose}
      onClose={() => latest.current.onClosed()}
    >
      <SheetBody
        {...props}
        closing={!isOpen}
        onClose={requestClose}
        footer={asking && dirty ? question : footer}
      />
      <View style={{ height: extraHeight }} />
    </ActionSheet>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  sheet: {
    maxWidth: size.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: size.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  handle: {
    width: size.handleWidth,
    height: size.handleHeight,
    marginVertical: space.sm,
    backgroundColor: colors.outline,
  },
  question: { marginBottom: space.xs },
}));
