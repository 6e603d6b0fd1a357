import type { ReactElement } from 'react';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Text } from '../text/Text';

/** The error under an input, which a screen reader also announces. */
export function FieldError({ error }: { error?: string }): ReactElement | null {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" variant="mono" tone="danger">
      {error}
    </Text>
  );
}
