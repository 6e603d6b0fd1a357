import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { useBusy } from '@/components/controls/useBusy';
import { useNow } from '@/lib/useNow';
import { showError } from '@/state/showError';
import { showToast } from '@/state/toasts';
import { mailCode, useMailedCode } from './mailedCode';

/** Mail takes a moment, and a new code cancels the one that is on its way. */
const COOLDOWN_SECONDS = 30;

export function ResendButton({ onSent }: { onSent: () => void }): ReactElement {
  const { t } = useTranslation('signIn');
  const { email, ticket, sentAt } = useMailedCode();
  const now = useNow(1000);
  const [sending, send] = useBusy(() =>
    mailCode(email, ticket).then(() => {
      showToast(t('code.resent'), { tone: 'success' });
      onSent();
    }, showError),
  );

  const seconds = COOLDOWN_SECONDS - Math.floor(Math.abs(now - sentAt) / 1000);
  return (
    <Button
      variant="bare"
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      disabled={seconds > 0}
      loading={sending}
      onPress={send}
    />
  );
}
