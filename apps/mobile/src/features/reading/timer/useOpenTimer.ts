import { useTranslation } from 'react-i18next';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useTimer } from '@/state/timer';
import { timeBook } from './timing';

/** Starts a book's timer, unless it is running already, and shows it. */
export function useOpenTimer(): (bookId: string) => Promise<void> {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  return async (bookId) => {
    if (useTimer.getState().timer?.bookId === bookId) navigation.navigate('Timer');
    else if (isLocked(bookId)) navigation.navigate('Paywall');
    else if (await timeBook(bookId)) navigation.navigate('Timer');
  };
}

interface TimerAction {
  label: string;
  /** Whether the timer is this book's. */
  active: boolean;
  onPress: () => Promise<void>;
}

export function useTimerAction(bookId: string): TimerAction {
  const { t } = useTranslation('timer');
  const openTimer = useOpenTimer();
  const active = useTimer(({ timer }) => timer?.bookId === bookId);
  return { label: t(active ? 'open' : 'start'), active, onPress: () => openTimer(bookId) };
}
