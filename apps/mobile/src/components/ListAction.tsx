import { space } from '@rafta/tokens';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from './Button';
import { Gutters } from './Gutters';
import { useColumn } from './useColumn';

/** The button that stays put under a list. */
export function ListAction(props: Omit<ComponentProps<typeof Button>, 'style'>): ReactElement {
  return (
    <Gutters>
      <Button {...props} style={[useColumn('form'), { marginVertical: space.md }]} />
    </Gutters>
  );
}
