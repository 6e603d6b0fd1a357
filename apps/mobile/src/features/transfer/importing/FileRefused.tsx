import { FileError } from '@rafta/formats/files';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { TopBar } from '@/components/layout/TopBar';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { useFormat } from '@/i18n/useFormat';
import type { ChosenFile } from './useChosenFile';

export function FileRefused({
  error,
  chosen,
}: {
  error: unknown;
  chosen: ChosenFile;
}): ReactElement {
  const { t } = useTranslation('importing');
  const { errorMessage } = useFormat();
  const fault = error instanceof FileError ? error : { code: 'file_unreadable', row: undefined };
  const place = fault.row === undefined ? '' : `${t('row', { row: fault.row })}: `;
  const message = place + errorMessage(fault);
  useAnnouncement(message);
  return (
    <Screen header={<TopBar title={t('title')} onBack={chosen.close} />}>
      <EmptyState
        icon={FileX}
        tone="danger"
        title={t('start.failed')}
        message={message}
        action={{ label: t('start.another'), onPress: chosen.choose }}
      >
        <Text variant="small" tone="muted" align="center">
          {t('start.untouched')}
        </Text>
      </EmptyState>
    </Screen>
  );
}
