import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useAddPassage } from './useAddPassage';

export function AddQuoteItem({ book }: BookPartProps): ReactElement {
  const { t } = useTranslation('writing');
  const add = useAddPassage('quote');
  return <SettingsItem icon={Quote} label={t('quote.add')} onPress={() => add(book.id)} />;
}
