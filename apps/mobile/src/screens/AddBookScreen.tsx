import { bookFormValues } from '@rafta/logic/books';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import { DestinationRow, type Destination } from '../features/add/DestinationRow';
import { ManualActions } from '../features/add/ManualActions';
import { NoRoomNotice } from '../features/add/NoRoomNotice';
import { useNeedsPro } from '../features/add/useNeedsPro';
import { BookFields } from '../features/books/form/BookFields';
import { useBookForm } from '../features/books/form/useBookForm';
import { PaywallInstead } from '../features/books/PaywallInstead';
import type { ScreenProps } from '../routes';

export function AddBookScreen({ navigation, route }: ScreenProps<'AddBook'>): ReactElement {
  const { t } = useTranslation('library');
  const form = useBookForm(bookFormValues());
  const [destination, setDestination] = useState<Destination>(route.params?.shelfId);
  const needsPro = useNeedsPro();
  const [openedWithoutRoom] = useState(needsPro);

  if (openedWithoutRoom) return <PaywallInstead />;
  return (
    <Screen
      header={<TopBar title={t('addBook')} onClose={navigation.goBack} />}
      footer={<ManualActions form={form} destination={destination} />}
    >
      {needsPro && <NoRoomNotice />}
      <DestinationRow value={destination} onChange={setDestination} />
      <BookFields form={form} />
    </Screen>
  );
}
