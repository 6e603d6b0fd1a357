import { TIGHT_TEXT_SCALE, type SizeClass } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/text/Icon';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import type { Tab } from './tabs';

interface Props {
  tab: Tab;
  sizeClass: SizeClass;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ tab, sizeClass, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation('shell');
  const { accent, colors } = useTheme();
  const styles = useStyles();
  const label = t(`tabs.${tab.name}`);
  const color = selected ? accent.text : colors.textMuted;
  return (
    <Tappable
      role="tab"
      label={label}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, styles[sizeClass], selected && sizeClass !== 'compact' && styles.tinted]}
    >
      <Icon icon={tab.icon} color={color} />
      {sizeClass !== 'medium' && (
        <Text
          variant={sizeClass === 'wide' ? 'bodyStrong' : 'tab'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          tone={selected ? 'accent' : 'muted'}
        >
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ accent, radius, size, space }) => ({
  tab: { alignItems: 'center', borderRadius: radius.segment, outlineOffset: -size.focusRing },
  compact: { flex: 1, justifyContent: 'center', gap: space.xs, minHeight: size.row },
  medium: { justifyContent: 'center', minHeight: size.control },
  wide: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  tinted: { backgroundColor: accent.tint },
}));
