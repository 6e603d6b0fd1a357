import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateTimeInputProps } from './DateTimeInput';

const INVISIBLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** An invisible native input covers the field, and provides the picker and keyboard entry. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  children,
  ...limits
}: DateTimeInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden>{children(focused)}</View>
      <input
        {...limits}
        type={mode}
        aria-label={label}
        value={value ?? ''}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={INVISIBLE}
      />
    </View>
  );
}
