import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '@/theme';
import type { ChoiceProps } from './Segmented';
import { Count } from '../text/Count';
import { Tappable } from './Tappable';
import { Text } from '../text/Text';

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
  label,
}: ChoiceProps<Value, { count?: number }>): ReactElement {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);

  /** Large text can push the tabs at either end partly out of view. */
  function choose(next: Value, index: number): void {
    onChange(next);
    if (index < options.length / 2) strip.current?.scrollTo({ x: 0 });
    else strip.current?.scrollToEnd();
  }
  return (
    <View style={styles.rule}>
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option, index) => {
          const chosen = option.value === value;
          return (
            <Fragment key={option.value}>
              {index > 0 && <View style={styles.gap} />}
              <Tappable
                role="tab"
                aria-selected={chosen}
                onPress={() => choose(option.value, index)}
                style={[styles.tab, chosen && styles.chosen]}
              >
                <Text
                  variant="bodyStrong"
                  tone={chosen ? 'default' : 'muted'}
                  maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
                >
                  {option.label}
                </Text>
                {option.count !== undefined && (
                  <Count value={option.count} tone={chosen ? 'accent' : 'muted'} />
                )}
              </Tappable>
            </Fragment>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, size, space }) => ({
  rule: { borderBottomWidth: size.border, borderColor: colors.border },
  strip: { marginBottom: -size.border },
  tabs: { flexGrow: 1 },
  // Tabs close up before they need to scroll.
  gap: { flexGrow: 1, minWidth: space.sm, maxWidth: space.xl },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.inline,
    borderBottomWidth: size.focusRing,
    borderColor: colors.clear,
    outlineOffset: -size.focusRing,
  },
  chosen: { borderColor: accent.text },
}));
