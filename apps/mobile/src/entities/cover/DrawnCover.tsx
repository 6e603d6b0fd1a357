import { hashOf } from '@rafta/logic/text';
import { coverColors, fonts, size, space, typeScale } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { Ornament } from '@/components/text/Ornament';
import { Text } from '@/components/text/Text';

/** Below this width no word fits at the smallest type size. */
const MIN_LETTERED_WIDTH = 84;

interface Props {
  title: string;
  byline?: string;
  hue?: number;
  width?: number;
  plain?: boolean;
}

/** What a cover shows in place of a picture. */
export function DrawnCover({
  title,
  byline,
  hue,
  width = size.coverStrip,
  plain,
}: Props): ReactElement {
  const pick = hashOf(title);
  const colors = coverColors(hue ?? pick % 360);
  const small = width < MIN_LETTERED_WIDTH;
  const lettered = !plain && !small;
  const fontSize = Math.max(typeScale.meta.fontSize, Math.round(width / 10));
  return (
    <LinearGradient colors={[colors.top, colors.bottom]} style={styles.face}>
      <View
        style={[styles.hinge, { borderColor: colors.ornament, backgroundColor: colors.bottom }]}
      />
      <View style={[styles.emblem, lettered && styles.underPill]}>
        <View style={StyleSheet.absoluteFill}>
          <Ornament pick={pick} color={colors.ornament} small={small} />
        </View>
      </View>
      {lettered && (
        <View style={styles.words}>
          <Text
            allowFontScaling={false}
            numberOfLines={3}
            style={[styles.title, { color: colors.title, fontSize, lineHeight: fontSize * 1.2 }]}
          >
            {title}
          </Text>
          {byline ? (
            <Text
              variant="tab"
              allowFontScaling={false}
              numberOfLines={1}
              style={{ color: colors.byline }}
            >
              {byline}
            </Text>
          ) : null}
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  face: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  hinge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '4.5%',
    borderRightWidth: size.border,
    opacity: 0.25,
  },
  emblem: { flex: 1, marginLeft: '17%', marginRight: '13%' },
  underPill: { marginTop: '22%', marginBottom: '5%' },
  words: { gap: space.xs, paddingLeft: '11%', paddingRight: '6%', paddingBottom: '9%' },
  title: { fontFamily: fonts.display, letterSpacing: typeScale.heading.letterSpacing },
});
