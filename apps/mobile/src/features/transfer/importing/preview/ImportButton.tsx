import type { ImportedBook } from '@rafta/formats/importing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { useNavigation } from '@/lib/navigation';
import { useNeedsPro } from '@/entities/plan/useNeedsPro';
import { importBooks } from '../job/importBooks';

interface Props {
  books: readonly ImportedBook[];
  /** How many of them the plan has room for. */
  fitting: number;
  ready: boolean;
}

export function ImportButton({ books, fitting, ready }: Props): ReactElement {
  const { t } = useTranslation('importing');
  const { navigate } = useNavigation();
  if (useNeedsPro() && books.length > 0) {
    return <Button label={t('plan.seePro')} onPress={() => navigate('Paywall')} />;
  }
  return (
    <Button
      label={fitting > 0 ? t('preview.confirm', { count: fitting }) : t('preview.nothing')}
      disabled={!ready || fitting === 0}
      onPress={() => importBooks(books.slice(0, fitting))}
    />
  );
}
