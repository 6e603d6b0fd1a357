import { bookFrom } from '@rafta/logic/catalogue';
import { searchCatalogue } from '@rafta/types/endpoints/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { Button } from '@/components/controls/Button';
import { ShopVerdict } from './ShopVerdict';

interface Props {
  isbn: string;
  onSearchByTitle: () => void;
}

/** Answers at once from the ISBN, and again when a catalogue has said which work it is. */
export function IsbnVerdict({ isbn, onSearchByTitle }: Props): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { data, isFetching, refetch } = useEndpoint(searchCatalogue, { query: { isbn } });
  const edition = data?.results[0];
  return (
    <ShopVerdict
      sought={edition ? bookFrom(edition) : { isbn }}
      isLookingUp={isFetching && !edition}
      whenUnknown={
        <>
          <Button compact label={t('notIsbn.search')} onPress={onSearchByTitle} />
          {data?.failedSources.length !== 0 && (
            <Button compact variant="muted" label={t('common:retry')} onPress={refetch} />
          )}
        </>
      }
    />
  );
}
