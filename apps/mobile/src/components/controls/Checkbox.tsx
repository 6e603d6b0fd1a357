import type { ReactElement } from 'react';
import { makeStyles } from '@/theme';
import { RowText } from '../text/RowText';
import { Tappable } from './Tappable';
import { Tick } from './Tick';

interface Props {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
}

export function Checkbox({ label, description, checked, onChange, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
      {...rest}
    >
      <Tick checked={checked} />
      <RowText label={label} description={description} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
}));
