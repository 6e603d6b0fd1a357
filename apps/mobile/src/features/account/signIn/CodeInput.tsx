import { CODE_LENGTH } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { FieldError } from '@/components/forms/FieldError';
import { Text } from '@/components/text/Text';
import { makeStyles } from '@/theme';

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** A pasted code may come with spaces in it, or with the sentence around it. */
const extractCode = (text: string): string =>
  WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(-CODE_LENGTH);

interface Props {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

export function CodeInput({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const styles = useStyles();
  return (
    <View style={styles.spaced}>
      <CodeField
        aria-label={t('code.label')}
        autoFocus
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        cellCount={CODE_LENGTH}
        maxLength={undefined}
        // Android offers no paste menu while the caret is hidden.
        caretHidden={value !== ''}
        inputMode="numeric"
        autoComplete="one-time-code"
        rootStyle={styles.spaced}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, error ? styles.invalid : null, isFocused && styles.focused]}
          >
            <Text variant="title">{symbol}</Text>
          </View>
        )}
      />
      <FieldError error={error} />
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space, tones, type }) => ({
  spaced: { gap: space.sm },
  input: { fontSize: type.input.fontSize, color: colors.clear },
  cell: {
    flex: 1,
    minHeight: size.tileLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: accent.text, backgroundColor: accent.tint },
  invalid: { borderColor: tones.danger.text },
}));
