import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Sheet, type SheetProps } from './Sheet';
import { useBusy } from '../controls/useBusy';

interface Props extends Pick<SheetProps, 'visible' | 'onClose' | 'message' | 'children'> {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The button spins while a returned promise is pending. The caller closes the sheet. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  ...sheet
}: Props): ReactElement {
  const { t } = useTranslation('common');
  const [busy, confirm] = useBusy(onConfirm);
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'solid'}
            loading={busy}
            onPress={confirm}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="bare" onPress={sheet.onClose} />
        </>
      }
    />
  );
}
