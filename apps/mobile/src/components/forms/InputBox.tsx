import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { BlockSheetSwipe } from '@/device/sheetSwipe';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../text/Icon';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  icon?: LucideIcon;
  /** Sits inside the box, after the text. */
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bordered box that Field and SearchField type in. */
export function InputBox({
  icon,
  trailing,
  invalid,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const box = (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={theme.size.iconMedium} />
        </View>
      )}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={theme.colors.textMuted}
        cursorColor={theme.accent.text}
        keyboardAppearance={theme.scheme}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
        {...input}
      />
      {trailing}
    </View>
  );
  return input.multiline ? <BlockSheetSwipe>{box}</BlockSheetSwipe> : box;
}

const useStyles = makeStyles(({ accent, colors, radius, size, space, tones, type }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: accent.text },
  invalid: { borderColor: tones.danger.text },
  icon: { marginLeft: space.control, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2 * size.border,
    paddingVertical: space.md,
    paddingHorizontal: space.control,
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    color: colors.text,
    // The box's border shows focus, in place of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: size.textArea,
    maxHeight: 2 * size.textArea,
    lineHeight: type.input.lineHeight,
    textAlignVertical: 'top',
  },
}));
