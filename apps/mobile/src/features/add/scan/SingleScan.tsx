import { bookFrom, untitledBook } from '@rafta/logic/catalogue';
import { formatIsbn } from '@rafta/logic/isbn';
import { searchCatalogue, type Edition } from '@rafta/types/endpoints/catalogue';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Text } from '@/components/text/Text';
import { useBusy } from '@/components/controls/useBusy';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useTheme } from '@/theme';
import { OwnedNotice } from '../OwnedNotice';
import { EditionRow } from '../search/EditionRow';
import { EditionSheet } from '../search/EditionSheet';
import type { AddFlow } from '../useAddFlow';
import { useOwnedCopy } from '@/entities/book/useOwnedCopy';
import { ButtonRow } from './ButtonRow';

/** The result of scanning one book. Whether the reader owns it shows at once, even offline. */
export function SingleScan({ isbn, flow }: { isbn: string; flow: AddFlow }): ReactElement {
  const { t } = useTranslation(['scan', 'add', 'common']);
  const { errorMessage, formatList } = useFormat();
  const { size } = useTheme();
  const navigation = useNavigation();
  const owned = useOwnedCopy(isbn);
  const { data, error, isFetching, refetch } = useEndpoint(searchCatalogue, { query: { isbn } });
  const [opened, setOpened] = useState<Edition>();
  const [, addUntitled] = useBusy(() => flow.addFound(untitledBook(isbn)));
  const add = (found: Edition): Promise<void> => flow.addFound(bookFrom(found));
  const edition = data?.results[0];
  const isUnknown = !isFetching && !error && !edition && data?.failedSources.length === 0;

  const openForm = useEffectEvent(() => owned ?? flow.enterByHand({ isbn }));
  useEffect(() => {
    if (isUnknown) openForm();
  }, [isUnknown]);

  return (
    <>
      {owned ? (
        <OwnedNotice
          copy={owned}
          action={{
            label: t('openBook'),
            onPress: () => navigation.navigate('Book', { bookId: owned.id }),
          }}
        />
      ) : (
        <Notice title={t('notOwned')} message={formatIsbn(isbn)} />
      )}
      {edition && <EditionRow edition={edition} onOpen={setOpened} onAdd={add} />}
      {!edition && isFetching && <Skeleton height={size.coverResultHeight} />}
      {!edition && !isFetching && !isUnknown && !owned && (
        <>
          <Text variant="small" tone="muted" align="center">
            {error
              ? errorMessage(error)
              : t('add:partial', { names: formatList(data?.failedSources ?? []) })}
          </Text>
          <ButtonRow>
            <Button compact variant="tinted" label={t('addNow')} onPress={addUntitled} />
            <Button compact variant="muted" label={t('common:retry')} onPress={refetch} />
          </ButtonRow>
        </>
      )}
      <EditionSheet edition={opened} onClose={() => setOpened(undefined)} onAdd={add} />
    </>
  );
}
