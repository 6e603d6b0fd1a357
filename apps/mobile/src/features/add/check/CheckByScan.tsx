import { normalIsbn } from '@rafta/logic/isbn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/text/Text';
import { haptics } from '@/device/haptics';
import { ListHeader } from '../ListHeader';
import { Scanner } from '../scan/Scanner';
import { IsbnVerdict } from './IsbnVerdict';

export function CheckByScan({ onSearchByTitle }: { onSearchByTitle: () => void }): ReactElement {
  const { t } = useTranslation(['scan', 'verdict']);
  /** Null after a barcode that is no ISBN. */
  const [isbn, setIsbn] = useState<string | null>();

  function receive(codes: string[]): void {
    const found = codes.map(normalIsbn).find(Boolean) ?? null;
    if (found) haptics.tick();
    else haptics.error();
    setIsbn(found);
  }

  return (
    <ListHeader>
      <Scanner mode="single" onCodes={receive} />
      {isbn && <IsbnVerdict key={isbn} isbn={isbn} onSearchByTitle={onSearchByTitle} />}
      {isbn === null && (
        <Notice
          tone="warning"
          title={t('notIsbn.title')}
          message={t('notIsbn.message')}
          action={{ label: t('notIsbn.search'), onPress: onSearchByTitle }}
        />
      )}
      {isbn === undefined && (
        <Text variant="small" tone="muted" align="center">
          {t('verdict:scanHint')}
        </Text>
      )}
    </ListHeader>
  );
}
