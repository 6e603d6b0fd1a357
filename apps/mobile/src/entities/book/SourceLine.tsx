import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/text/Text';

/** A title or an author, as written. Turkish capitals would turn "Pride" into "PRİDE". */
export const SourceLine = (props: TextProps): ReactElement => (
  <Text
    variant="small"
    tone="muted"
    numberOfLines={1}
    maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
    {...props}
  />
);
