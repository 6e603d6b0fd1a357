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
