import LibraryBig from 'lucide-react-native/icons/library-big';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useCount } from '@/state/records';
import { useAddBook } from '@/entities/book/useAddBook';
import { useBookView } from './bookView';

export function NoBooks(): ReactElement {
  const { t } = useTranslation(['browse', 'book']);
  const [, change] = useBookView();
  const addBook = useAddBook();
  return useCount('book') === 0 ? (
    <EmptyState
      icon={LibraryBig}
      title={t('book:noBooks')}
      message={t('emptyMessage')}
      action={{ label: t('book:add'), onPress: () => addBook() }}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('book:noMatch')}
      message={t('noneMessage')}
      action={{ label: t('showAll'), onPress: () => change({ status: null, filter: {} }) }}
    />
  );
}
