import { bookFrom, untitledBook } from '@rafta/logic/catalogue';
import { searchCatalogue, type Edition } from '@rafta/types/endpoints/catalogue';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { Button } from '@/components/controls/Button';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Text } from '@/components/text/Text';
import { useBusy } from '@/components/controls/useBusy';
import { useVerdict } from '@/entities/book/useVerdict';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme';
import { EditionRow } from '../search/EditionRow';
import { EditionSheet } from '../search/EditionSheet';
import type { AddFlow } from '../useAddFlow';
import { VerdictCard } from '../verdict/VerdictCard';
import { ButtonRow } from './ButtonRow';

/** The result of scanning one book. Whether the reader owns it shows at once, even offline. */
export function SingleScan({ isbn, flow }: { isbn: string; flow: AddFlow }): ReactElement {
  const { t } = useTranslation(['scan', 'add', 'common']);
  const { errorMessage, formatList } = useFormat();
  const { size } = useTheme();
  const { data, error, isFetching, refetch } = useEndpoint(searchCatalogue, { query: { isbn } });
  const [opened, setOpened] = useState<Edition>();
  const [, addUntitled] = useBusy(() => flow.addFound(untitledBook(isbn)));
  const add = (found: Edition): Promise<void> => flow.addFound(bookFrom(found));
  const edition = data?.results[0];
  const sought = edition ?? { isbn };
  const verdict = useVerdict(sought);
  const owned = verdict?.kind === 'thisEdition';
  const isUnknown = !isFetching && !error && !edition && data?.failedSources.length === 0;

  const openForm = useEffectEvent(() => verdict?.kind === 'unknown' && flow.enterByHand({ isbn }));
  useEffect(() => {
    if (isUnknown) openForm();
  }, [isUnknown]);

  return (
    <>
      {verdict && (
        <VerdictCard
          sought={sought}
          verdict={verdict}
          compact={edition !== undefined}
          isLookingUp={isFetching}
        />
      )}
      {isUnknown && !owned && (
        <ButtonRow>
          <Button
            compact
            variant="tinted"
            label={t('add:byHand')}
            onPress={() => flow.enterByHand({ isbn })}
          />
        </ButtonRow>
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
