import type { PassageKind } from '@rafta/logic/writing';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsItem } from '@/components/lists/SettingsItem';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useNavigation } from '@/lib/navigation';

/** A quote starts from a photo, and a note from the keyboard. */
export function useAddPassage(entity: PassageKind): (bookId: string) => void {
  const navigation = useNavigation();
  return (bookId) =>
    entity === 'quote'
      ? navigation.navigate('QuoteCapture', { bookId })
      : navigation.navigate('EditPassage', { bookId, entity });
}

export function AddQuoteItem({ book }: BookPartProps): ReactElement {
  const { t } = useTranslation('writing');
  const add = useAddPassage('quote');
  return <SettingsItem icon={Quote} label={t('quote.add')} onPress={() => add(book.id)} />;
}
