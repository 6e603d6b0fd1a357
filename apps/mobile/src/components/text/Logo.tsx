import type { TypeVariant } from '@rafta/tokens';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';
import { Text } from './Text';

const SHELF = 'M6.75 40.5h34.5a1.75 1.75 0 0 1 0 3.5h-34.5a1.75 1.75 0 0 1 0 -3.5z';
const STANDING_BOOK =
  'M11.6 4h5.8a1.6 1.6 0 0 1 1.6 1.6v31.8a1.6 1.6 0 0 1 -1.6 1.6h-5.8a1.6 1.6 0 0 1 -1.6 -1.6v-31.8a1.6 1.6 0 0 1 1.6 -1.6z' +
  'M12.7 8h3.6a0.7 0.7 0 0 1 0 1.4h-3.6a0.7 0.7 0 0 1 0 -1.4z' +
  'M12.7 11h3.6a0.7 0.7 0 0 1 0 1.4h-3.6a0.7 0.7 0 0 1 0 -1.4z' +
  'M12.7 33.6h3.6a0.7 0.7 0 0 1 0 1.4h-3.6a0.7 0.7 0 0 1 0 -1.4z';
const BOWL =
  'M22.1 4h4.4a10.5 10.5 0 0 1 6.32 18.88l-3.58-6.2A3.5 3.5 0 0 0 26.5 11' +
  'h-4.4a1.6 1.6 0 0 1-1.6-1.6V5.6A1.6 1.6 0 0 1 22.1 4z';
const LEANING_BOOK =
  'M33.1 16.6h4.8a1.6 1.6 0 0 1 1.6 1.6v19.8a1.6 1.6 0 0 1 -1.6 1.6h-4.8a1.6 1.6 0 0 1 -1.6 -1.6v-19.8a1.6 1.6 0 0 1 1.6 -1.6z' +
  'M34 20.3h3a0.7 0.7 0 0 1 0 1.4h-3a0.7 0.7 0 0 1 0 -1.4z' +
  'M34 34.5h3a0.7 0.7 0 0 1 0 1.4h-3a0.7 0.7 0 0 1 0 -1.4z';

/** A standing book and a leaning one make an R on a shelf. assets/mark.svg is the same drawing. */
export function Mark({ size }: { size?: number }): ReactElement {
  const theme = useTheme();
  const side = size ?? theme.size.circle;
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 48 48">
      <Path d={SHELF + STANDING_BOOK + BOWL} fill={theme.colors.text} fillRule="evenodd" />
      <Path
        d={LEANING_BOOK}
        fill={theme.accent.solid}
        fillRule="evenodd"
        transform="rotate(-30 31.5 39.6)"
      />
    </Svg>
  );
}

// "Raf" is the shelf and "-ta" is "on". A name is the same in every language.
const STEM = 'Raf';
const ENDING = 'ta';

export function Wordmark({ variant = 'giant' }: { variant?: TypeVariant }): ReactElement {
  return (
    <Text variant={variant}>
      {STEM}
      <Text variant={variant} tone="accent">
        {ENDING}
      </Text>
    </Text>
  );
}
