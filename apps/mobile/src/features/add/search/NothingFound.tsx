import { readIsbn } from '@rafta/logic/isbn';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useFormat } from '@/i18n/useFormat';
import type { AddFlow } from '../useAddFlow';

interface Props {
  asked: string;
  failedSources: string[];
  onRetry: () => unknown;
  flow: AddFlow;
}

/** If a source did not answer, it may still have the book, so this offers a retry. */
export function NothingFound({ asked, failedSources, onRetry, flow }: Props): ReactElement {
  const { t } = useTranslation(['add', 'scan', 'common']);
  const { formatList } = useFormat();
  const reading = readIsbn(asked);
  const isBarcode = reading.kind === 'otherBarcode';
  const known = 'isbn' in reading ? { isbn: reading.isbn } : { title: isBarcode ? '' : asked };
  const byHand = { label: t('byHand'), onPress: () => flow.enterByHand(known) };

  if (failedSources.length === 0 || isBarcode) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t(isBarcode ? 'scan:notIsbn.title' : 'none.title')}
        message={t(isBarcode ? 'scan:notIsbn.message' : 'none.message')}
        action={byHand}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('unfinished')}
      message={t('partial', { names: formatList(failedSources) })}
      action={{ label: t('common:retry'), onPress: onRetry }}
    >
      <Button variant="bare" {...byHand} />
    </EmptyState>
  );
}
