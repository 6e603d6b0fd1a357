import { LETTERED_THICKNESS, type SpineLook } from '@rafta/logic/shelving';
import { bookcaseSize, space, spineShading, typeScale, woods } from '@rafta/tokens';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { useCoverUri } from '@/entities/cover/useCoverUri';
import { makeStyles } from '@/theme';

const { spineEnd, spineLine, spineRadius } = bookcaseSize;

const letteringAt = (scale: number): TextStyle => ({
  fontSize: typeScale.tab.fontSize * scale,
  lineHeight: spineLine * scale,
  // Room for the marks on İ, Ö and Ş, which lines this tight would cut off.
  paddingTop: space.xxs * scale,
  marginTop: -space.xxs * scale,
});

interface Props {
  title: string;
  look: SpineLook;
  scale?: number;
  /** Draws only a placeholder where the book stood. */
  outline?: boolean;
  /** Flat, as in a pile. */
  lying?: boolean;
}

export function SpineFace(props: Props): ReactElement {
  const { look, scale = 1, lying } = props;
  if (!lying) return <UprightSpine {...props} />;
  return (
    <View style={[flat.box, { width: look.height * scale, height: look.thickness * scale }]}>
      <View style={flat.turned}>
        <UprightSpine {...props} />
      </View>
    </View>
  );
}

const flat = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  turned: { transform: [{ rotate: '-90deg' }] },
});

function UprightSpine({ title, look, scale = 1, outline }: Props): ReactElement {
  const styles = useStyles();
  const { thickness, height, color, ink, trim, photo } = look;
  return (
    <View
      style={[
        styles.spine,
        { width: thickness * scale, height: height * scale },
        outline ? styles.outline : [styles.bound, { backgroundColor: color }],
      ]}
    >
      {!outline && trim !== 'plain' && (
        <View style={[styles.trim, styles[trim], { borderColor: ink }]} />
      )}
      <View style={[styles.label, { width: (height - 2 * spineEnd) * scale }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={title.includes(' ') && thickness >= LETTERED_THICKNESS ? 2 : 1}
          style={[styles.title, !outline && { color: ink }, scale !== 1 && letteringAt(scale)]}
        >
          {title}
        </Text>
      </View>
      {photo && !outline && <SpinePhoto photo={photo} />}
    </View>
  );
}

/** Lies over the drawn spine, which shows until the picture has loaded. */
function SpinePhoto({ photo }: Required<Pick<SpineLook, 'photo'>>): ReactElement | null {
  const styles = useStyles();
  const uri = useCoverUri(photo);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={photo.id}
      accessibilityLabel=""
      contentFit="fill"
      style={styles.photo}
    />
  );
}

const useStyles = makeStyles(({ fonts, opacity, scheme, size }) => ({
  spine: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: size.border,
    borderTopLeftRadius: spineRadius,
    borderTopRightRadius: spineRadius,
  },
  photo: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bound: { boxShadow: spineShading },
  outline: { borderWidth: size.border, borderColor: woods[scheme].ink },
  trim: { position: 'absolute', left: 0, right: 0, opacity: opacity.disabled },
  rules: {
    top: space.sm,
    bottom: space.sm,
    borderTopWidth: size.border,
    borderBottomWidth: size.border,
    opacity: opacity.pressed,
  },
  bands: {
    top: space.inline,
    bottom: space.inline,
    borderTopWidth: size.track,
    borderBottomWidth: size.track,
  },
  foot: { top: space.inline, bottom: 0, borderTopWidth: size.border, borderBottomWidth: space.sm },
  cap: { top: 0, bottom: space.inline, borderTopWidth: space.sm, borderBottomWidth: size.border },
  label: { transform: [{ rotate: '90deg' }] },
  title: {
    fontFamily: fonts.display,
    ...letteringAt(1),
    textAlign: 'center',
    color: woods[scheme].ink,
  },
}));
