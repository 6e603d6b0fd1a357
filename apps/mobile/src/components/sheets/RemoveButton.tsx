import { useState, type ReactElement } from 'react';
import { Button } from '../controls/Button';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  label: string;
  title: string;
  message: string;
  onConfirm: () => Promise<unknown>;
}

/** A quiet button at a sheet's foot, which asks before it removes anything. */
export function RemoveButton({ label, onConfirm, ...question }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button variant="bare" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        {...question}
        destructive
        visible={asking}
        onClose={close}
        confirmLabel={label}
        onConfirm={() => onConfirm().then(close)}
      />
    </>
  );
}
