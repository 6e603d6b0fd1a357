import { space } from '@rafta/tokens';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../controls/Button';
import { Gutters } from '../layout/Gutters';
import { useColumn } from '../layout/useColumn';

/** The button that stays put under a list. */
export function ListAction(props: Omit<ComponentProps<typeof Button>, 'style'>): ReactElement {
  return (
    <Gutters>
      <Button {...props} style={[useColumn('form'), { marginVertical: space.md }]} />
    </Gutters>
  );
}
