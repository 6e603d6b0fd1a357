import { useId, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../text/Text';
import { FieldError } from './FieldError';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Text past the limit is kept, so that a long paste loses nothing. */
  limit?: number;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldFrameProps {
  /** What the counter counts. */
  length?: number;
  /** Draws the control, given the id of the note that describes it. */
  children: (noteId: string | undefined) => ReactNode;
}

/** The label above a control, and its error, hint and counter below. */
export function FieldFrame({
  label,
  error,
  hint,
  limit,
  length = 0,
  style,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const noteId = useId();
  const hasNote = Boolean(error || hint || limit);
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="smallStrong" tone="muted">
        {label}
      </Text>
      {children(hasNote ? noteId : undefined)}
      {hasNote && (
        <View id={noteId} style={styles.notes}>
          <View style={styles.message}>
            <FieldError error={error} />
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
