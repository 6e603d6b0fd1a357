import { PAGE_TONE_NAMES, pageTones } from '@rafta/tokens';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { Section } from '@/components/layout/Section';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import { usePageTone } from './pageTone';

export function ToneSwatches(): ReactElement {
  const { t } = useTranslation('common');
  const { size } = useTheme();
  const styles = useStyles();
  const { tone: chosen } = usePageTone();
  return (
    <Section title={t('tone.title')}>
      <View role="radiogroup" aria-label={t('tone.title')} style={styles.row}>
        {PAGE_TONE_NAMES.map((tone) => (
          <Tappable
            key={tone}
            role="radio"
            aria-checked={tone === chosen}
            onPress={() => usePageTone.setState({ tone })}
            style={styles.choice}
          >
            <View style={[styles.ring, tone === chosen && styles.chosen]}>
              <View style={[styles.swatch, { backgroundColor: pageTones[tone].page }]}>
                <Icon icon={CaseSensitive} size={size.iconLarge} color={pageTones[tone].ink} />
              </View>
            </View>
            <Text variant="smallStrong" align="center" tone={tone === chosen ? 'accent' : 'muted'}>
              {t(`tone.${tone}`)}
            </Text>
          </Tappable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  row: { flexDirection: 'row', gap: space.xs, marginHorizontal: -space.xs },
  choice: { flex: 1, gap: space.xs, borderRadius: radius.lg },
  ring: {
    padding: space.xxs,
    borderRadius: radius.lg,
    borderWidth: size.focusRing,
    borderColor: colors.clear,
  },
  chosen: { borderColor: accent.text },
  swatch: {
    height: size.swatch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
  },
}));
