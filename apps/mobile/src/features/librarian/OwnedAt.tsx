import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/display/Pill';
import { Text } from '@/components/text/Text';
import { useLocationText } from '@/entities/shelf/useLocationText';

export function OwnedAt({ bookId }: { bookId: string }): ReactElement {
  const { t } = useTranslation('librarian');
  return (
    <>
      <Pill tone="success" icon={Check} label={t('owned')} />
      <Text variant="small" tone="muted">
        {useLocationText(bookId)}
      </Text>
    </>
  );
}
