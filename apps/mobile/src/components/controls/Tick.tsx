import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';

/** The picture of a checkbox, for a row that is itself the control. */
export function Tick({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  const { accent, size } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.box, round && styles.round, checked && styles.checked]}>
      {checked && (
        <Check aria-hidden size={size.iconSmall} color={accent.onSolid} strokeWidth={size.track} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size }) => ({
  box: {
    width: size.check,
    height: size.check,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.check / 4,
    borderWidth: size.iconStroke,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.round },
  checked: { borderColor: accent.solid, backgroundColor: accent.solid },
}));
