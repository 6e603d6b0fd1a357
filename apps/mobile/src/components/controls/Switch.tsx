import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { RowText } from '../text/RowText';
import { SwitchTrack } from './SwitchTrack';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  leading?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A labelled row that is one switch. In a SettingsGroup, use SettingsItem's `toggle`. */
export function Switch({
  label,
  description,
  checked,
  onChange,
  leading,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
      {...rest}
    >
      {leading}
      <RowText label={label} description={description} />
      <SwitchTrack checked={checked} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
