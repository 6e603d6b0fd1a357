import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { save } from '@/state/save';
import { showToast } from '@/state/toasts';
import type { Subject } from './drafts';

interface Props extends Pick<Subject, 'entity'> {
  visible: boolean;
  plan: Parameters<typeof save>[0];
  onClose: () => void;
  onConfirmed?: () => void;
}

export function DeleteWritingSheet({ entity, plan, onConfirmed, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('writing');
  return (
    <ConfirmSheet
      {...sheet}
      destructive
      title={t(`${entity}.removeTitle`)}
      message={t('removeMessage')}
      confirmLabel={t(`${entity}.remove`)}
      onConfirm={async () => {
        sheet.onClose();
        onConfirmed?.();
        if (await save(plan)) showToast(t(`${entity}.removed`));
      }}
    />
  );
}
