import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { errorCode } from '@/i18n/errors';
import { useFormat } from '@/i18n/useFormat';
import { useSession } from '@/state/session';
import { showError } from '@/state/showError';
import { abandonSession, resumeSession, signOut } from '@/state/signIn';

export function OpenFailedScreen(): ReactElement {
  const { t } = useTranslation(['shell', 'common', 'account']);
  const { errorMessage } = useFormat();
  const { failure, user } = useSession();
  const explained = errorCode(failure) !== 'internal';
  return (
    <Screen>
      <EmptyState
        icon={HardDrive}
        tone="danger"
        title={t('openFailed.title')}
        message={explained ? errorMessage(failure) : t('openFailed.text')}
        action={{ label: t('common:retry'), onPress: resumeSession }}
      >
        <Button
          variant="bare"
          label={t('account:signOut.action')}
          onPress={() => (user ? signOut() : abandonSession()).catch(showError)}
        />
      </EmptyState>
    </Screen>
  );
}
