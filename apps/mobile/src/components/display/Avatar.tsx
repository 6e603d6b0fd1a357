import { hashOf } from '@rafta/logic/text';
import { coverColors, radius, size as sizes } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Ornament } from '../text/Ornament';

/** An emblem drawn from a seed: the same for the same person, and never a photo. */
export function Avatar({
  seed,
  size = sizes.avatar,
}: {
  seed: string;
  size?: number;
}): ReactElement {
  const pick = hashOf(seed);
  const colors = coverColors(pick % 360);
  const disc = {
    width: size,
    height: size,
    padding: size / 8,
    borderRadius: radius.round,
    backgroundColor: colors.top,
  };
  return (
    <View aria-hidden style={disc}>
      <Ornament pick={pick} color={colors.ornament} small />
    </View>
  );
}
