import { BAR_TITLE_SCALE, TIGHT_TEXT_SCALE } from '@rafta/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useLayout } from '@/theme';
import { IconButton } from '../controls/IconButton';
import { Meta, type MetaParts } from '../text/Meta';
import { Text } from '../text/Text';

interface Props {
  title?: string;
  meta?: MetaParts;
  onBack?: () => void;
  /** For a modal screen, in place of `onBack`. */
  onClose?: () => void;
  actions?: ReactNode;
  /** Takes the title's place, as a search field does. */
  children?: ReactNode;
}

/** The bar of a screen that was opened from another. It brings its own gutters. */
export function TopBar({ title, meta, onBack, onClose, actions, children }: Props): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { gutter } = useLayout();
  return (
    <View style={[styles.bar, { paddingHorizontal: gutter }]}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} style={styles.leave} />
      )}
      {onClose && <IconButton icon={X} label={t('close')} onPress={onClose} style={styles.leave} />}
      <View style={styles.middle}>
        {title ? (
          <Text
            role="heading"
            aria-level={1}
            variant="subtitle"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TITLE_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {meta ? (
          <Meta parts={meta} numberOfLines={2} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} />
        ) : null}
        {children}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => {
  const overhang = (size.circle - size.touch) / 2;
  return {
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      minHeight: size.topBar,
      paddingVertical: space.sm,
    },
    leave: { marginLeft: overhang },
    middle: { flex: 1 },
    actions: { flexDirection: 'row', alignItems: 'center', marginRight: overhang },
  };
});
