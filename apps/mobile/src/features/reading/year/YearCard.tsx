import { coverColors } from '@rafta/tokens';
import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { IconButton } from '@/components/controls/IconButton';
import { useBusy } from '@/components/controls/useBusy';
import { Mark, Wordmark } from '@/components/text/Logo';
import { Caption, Meta } from '@/components/text/Meta';
import { sharePicture } from '@/device/shareSheet';
import { showToast } from '@/state/toasts';
import { makeStyles, ThemeProvider, useTheme } from '@/theme';

/** Each card is bound in its own cloth, like the drawn covers. */
const HUES = {
  books: 352,
  goal: 140,
  shelf: 22,
  time: 218,
  authors: 168,
  feelings: 300,
  quote: 250,
};
const PORTRAIT = 5 / 4;

interface Props {
  kind: keyof typeof HUES;
  year: string;
  /** Sits beside the share button, and like it stays out of the picture. */
  action?: ReactNode;
  children: ReactNode;
}

export function YearCard({ kind, year, action, children }: Props): ReactElement {
  const { t } = useTranslation('year');
  const { size } = useTheme();
  const styles = useStyles();
  const picture = useRef<View>(null);
  const { top, bottom } = coverColors(HUES[kind]);
  const card = t(`cards.${kind}`);
  const [busy, share] = useBusy(async () => {
    if (!picture.current) return;
    await sharePicture(picture.current, `rafta-${year}-${kind}`).catch(() =>
      showToast(t('shareFailed'), { tone: 'danger' }),
    );
  });
  return (
    <ThemeProvider scheme="dark" accent="amber">
      <View role="group" aria-label={card} style={styles.card}>
        <View
          ref={picture}
          collapsable={false}
          style={[styles.picture, { backgroundColor: bottom }]}
        >
          <LinearGradient colors={[top, bottom]} style={StyleSheet.absoluteFill} />
          <Caption role="heading" aria-level={2} tone="default" style={styles.caption}>
            {card}
          </Caption>
          <View style={styles.body}>{children}</View>
          <View style={styles.foot}>
            <Mark size={size.icon} />
            <Wordmark variant="heading" />
            <Meta parts={t('mine', { year })} align="right" style={styles.year} />
          </View>
        </View>
        <View style={styles.actions}>
          {action}
          <IconButton
            variant="bare"
            icon={Share}
            label={t('share', { card })}
            disabled={busy}
            onPress={share}
          />
        </View>
      </View>
    </ThemeProvider>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  card: {
    // Two fit side by side on an upright tablet.
    width: size.message - space.sm,
    flexGrow: 1,
    maxWidth: size.form,
    overflow: 'hidden',
    borderRadius: radius.sheet,
  },
  picture: { flexGrow: 1, minHeight: size.pane * PORTRAIT, gap: space.xl, padding: space.xxl },
  caption: { marginRight: size.touch },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  year: { flex: 1 },
  actions: { position: 'absolute', top: space.sm, right: space.sm, flexDirection: 'row' },
}));
