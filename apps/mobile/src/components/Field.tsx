import { useId, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps extends Omit<InputBoxProps, 'invalid'> {
  label: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Text past the limit is kept, so that a long paste loses nothing. */
  limit?: number;
  style?: StyleProp<ViewStyle>;
}

export function Field({ label, error, hint, limit, style, ...input }: FieldProps): ReactElement {
  const styles = useStyles();
  const noteId = useId();
  const length = input.value?.length ?? 0;
  const hasNote = Boolean(error || hint || limit);
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="smallStrong" tone="muted">
        {label}
      </Text>
      <InputBox
        aria-label={label}
        aria-describedby={hasNote ? noteId : undefined}
        invalid={Boolean(error)}
        {...input}
      />
      {hasNote && (
        <View id={noteId} style={styles.notes}>
          <View style={styles.message}>
            {error ? (
              <Text role="alert" variant="mono" tone="danger">
                {error}
              </Text>
            ) : null}
            {hint && !error ? (
              <Text variant="small" tone="muted">
                {hint}
              </Text>
            ) : null}
          </View>
          {limit !== undefined && (
            <Text
              variant="mono"
              tone={length > limit ? 'danger' : 'muted'}
            >{`${length}/${limit}`}</Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  field: { gap: space.inline },
  notes: { flexDirection: 'row', gap: space.md },
  message: { flex: 1 },
}));
