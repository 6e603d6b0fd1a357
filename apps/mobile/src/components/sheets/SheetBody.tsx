import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { announceDialog } from '@/device/platformViews';
import { SheetScrollView } from '@/device/SheetScrollView';
import { makeStyles, useLayout } from '@/theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';

/** Leaves some of the scrim to tap. */
const MAX_HEIGHT_RATIO = 0.86;

export interface SheetBodyProps {
  /** The reader asked to close it: by its button, the scrim, a swipe, or going back. */
  onClose: () => void;
  title?: string;
  message?: string;
  /** Stays at the foot while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetBody({
  onClose,
  title,
  message,
  footer,
  closing,
  children,
}: SheetBodyProps & { closing: boolean }): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { gutter, height } = useLayout();
  const body = useRef<View>(null);
  const name = title ?? t('options');
  useEffect(() => {
    if (body.current) announceDialog(body.current, name);
  }, [name]);

  const gutters = { paddingHorizontal: gutter };
  return (
    <View
      ref={body}
      aria-hidden={closing}
      onAccessibilityEscape={onClose}
      style={[styles.shrink, closing && styles.closing, { maxHeight: height * MAX_HEIGHT_RATIO }]}
    >
      {title ? (
        <View style={[styles.top, gutters]}>
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            numberOfLines={3}
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton icon={X} label={t('close')} onPress={onClose} style={styles.close} />
        </View>
      ) : null}
      <SheetScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, gutters]}
      >
        {message ? <Text tone="muted">{message}</Text> : null}
        {children}
      </SheetScrollView>
      {footer ? <View style={[styles.footer, gutters]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ size, space, type }) => ({
  shrink: { flexShrink: 1 },
  // A second tap must not run an action again.
  closing: { pointerEvents: 'none' },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingBottom: space.xs },
  title: { flex: 1, paddingTop: (size.touch - type.title.lineHeight) / 2 },
  close: { marginRight: (size.circle - size.touch) / 2 },
  content: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  footer: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.lg },
}));
