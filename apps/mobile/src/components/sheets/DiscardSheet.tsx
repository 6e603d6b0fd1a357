import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';
import { usePendingExit } from './useDiscardGuard';

const close = (): void => usePendingExit.setState({ exit: null });

export function DiscardSheet(): ReactElement {
  const { t } = useTranslation(['common', 'shell']);
  const { exit } = usePendingExit();
  return (
    <ConfirmSheet
      destructive
      visible={exit !== null}
      title={t('shell:discardQuestion')}
      message={t('unsaved')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      onClose={close}
      onConfirm={() => {
        close();
        exit?.();
      }}
    />
  );
}
