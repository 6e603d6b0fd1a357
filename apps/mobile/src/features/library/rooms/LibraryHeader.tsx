import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { useNavigation } from '../../../routes';
import { useCount } from '../../../state/records';
import { useAddBook } from '../../add/useAddBook';
import { SyncBadge } from '../../sync/SyncBadge';

export function LibraryHeader(): ReactElement {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const addBook = useAddBook();
  return (
    <Header
      title={t('title')}
      meta={[t('books', { count: useCount('book') }), t('rooms', { count: useCount('room') })]}
      actions={
        <>
          <SyncBadge />
          <IconButton
            icon={Search}
            label={t('search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton icon={Plus} variant="solid" label={t('addBook')} onPress={() => addBook()} />
        </>
      }
    />
  );
}
