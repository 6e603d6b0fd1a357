import { TIGHT_TEXT_SCALE, type ToneName, type TypeVariant } from '@rafta/tokens';
import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useTheme } from '@/theme';

type TextTone = 'default' | 'muted' | ToneName;

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...rest
}: TextProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const tones = useTones();
  const isLarge = theme.type[variant].fontSize > theme.type.title.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? TIGHT_TEXT_SCALE : undefined}
      style={[styles[variant], tones[tone], align && { textAlign: align }, style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ type }) => ({ ...type }));
const useTones = makeStyles(({ colors, tones }) => ({
  ...mapValues(tones, ({ text }) => ({ color: text })),
  default: { color: colors.text },
  muted: { color: colors.textMuted },
}));
