import { isMine } from '@rafta/logic/plans';
import { LIMITS } from '@rafta/types';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import type { BookPartProps } from '@/entities/book/bookPart';
import { saveStatus } from '@/entities/book/saveStatus';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useNavigation } from '@/lib/navigation';

interface Props extends BookPartProps {
  timer: { label: string; active: boolean; onPress: () => unknown };
}

export function BookMainAction({ book, locked, timer }: Props): ReactElement {
  const { t } = useTranslation(['detail', 'book', 'owners']);
  const navigation = useNavigation();
  const name = useOwnerName()(book.ownerId);

  function mainAction(): Action {
    if (!timer.active && book.status === 'finished') {
      return {
        icon: BookOpen,
        label: t('start.finished'),
        onPress: () => saveStatus(book.id, 'reading'),
      };
    }
    if (!timer.active && book.status === 'reading' && book.currentPage === book.pageCount) {
      return {
        icon: CircleCheck,
        label: t('book:progress.finish'),
        onPress: () => saveStatus(book.id, 'finished'),
      };
    }
    return { icon: Timer, label: timer.label, onPress: timer.onPress };
  }

  if (!locked) return <Button {...mainAction()} />;
  if (!isMine(book))
    return (
      <Notice icon={Lock} title={t('locked.title')} message={t('owners:lockedMessage', { name })} />
    );
  return (
    <Notice
      icon={Lock}
      title={t('locked.title')}
      message={t('locked.message', { count: LIMITS.freeBooks })}
      action={{ label: t('locked.action'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
