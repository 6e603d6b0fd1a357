import { TIGHT_TEXT_SCALE, type ToneName, type TypeVariant } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useTheme, type Theme } from '../theme';

type TextTone = 'default' | 'muted' | ToneName;

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

function colorOf({ colors, tones }: Theme, tone: TextTone): string {
  if (tone === 'default') return colors.text;
  return tone === 'muted' ? colors.textMuted : tones[tone].text;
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
  const isLarge = theme.type[variant].fontSize > theme.type.title.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? TIGHT_TEXT_SCALE : undefined}
      style={[styles[variant], { color: colorOf(theme, tone), textAlign: align }, style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ type }) => ({ ...type }));
