import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MomentInputProps } from './momentInputProps';

const UNSEEN: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own input lies unseen over the field, and brings its picker and its keys. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  children,
  ...limits
}: MomentInputProps): ReactElement {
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
        style={UNSEEN}
      />
    </View>
  );
}
