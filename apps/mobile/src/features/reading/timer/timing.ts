import {
  endTimer,
  goalProgress,
  isTimerSaved,
  paused,
  timesOf,
  type ReadingTimer,
  type TimerEnd,
} from '@rafta/logic/reading';
import type { Revision } from '@rafta/logic/undo';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import type { Action } from '@/components/controls/Button';
import { haptics } from '@/device/haptics';
import { offerToFinish } from '@/entities/book/finishing';
import { askAboutStatus } from '@/entities/book/statusQuestion';
import { useExplainLock } from '@/entities/plan/useExplainLock';
import { i18n } from '@/i18n';
import { formatTimeSpent } from '@/i18n/format';
import { useNavigation } from '@/lib/navigation';
import { currentEntitlement, currentLocks, useIsLocked } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { save } from '@/state/save';
import {
  amendTimer,
  dropTimer,
  pauseTimer,
  resumeTimer,
  startTimer,
  useTimer,
} from '@/state/timer';
import { showToast } from '@/state/toasts';
import { currentToday } from '@/state/today';
import { offerUndo } from '@/state/undo';

/** How a book that was finished or given up is taken up again, and from which page. */
type Reopening = Pick<ReadingTimer, 'reopens'> & { currentPage: number };

interface StopRequest {
  suggestedPage?: number;
  /** The book whose timer starts once this one is out of the way. */
  nextBookId?: string;
  reopening?: Reopening;
}

export interface Stopping extends StopRequest {
  timer: ReadingTimer;
  seconds: number;
  wasRunning: boolean;
}

/** The stop sheet's state. `asked` counts its openings, so that each starts with a fresh form. */
export const useStopping = create<{ stopping?: Stopping; visible: boolean; asked: number }>(() => ({
  visible: false,
  asked: 0,
}));

/** Pauses first, so that the time spent answering is not counted, even if the app dies meanwhile. */
export async function askToStop(request: StopRequest = {}): Promise<void> {
  const now = Date.now();
  let wasRunning = false;
  await amendTimer((found) => {
    wasRunning = found.runningSince !== null;
    return paused(found, now);
  });
  const { timer } = useTimer.getState();
  const { visible, asked } = useStopping.getState();
  if (!timer || visible) return;
  const seconds = Math.max(1, timesOf(timer, now).seconds);
  useStopping.setState({
    stopping: { ...request, timer, seconds, wasRunning },
    visible: true,
    asked: asked + 1,
  });
}

/** Tells whether the timer is now this book's. Another book's has to be stopped first. */
export async function timeBook(bookId: string, reopening?: Reopening): Promise<boolean> {
  const isOthers = (): boolean => (useTimer.getState().timer?.bookId ?? bookId) !== bookId;
  const book = currentLibrary().row('book', bookId);
  if (!book) return false;
  await startTimer({ ...book, ...reopening });
  if (isOthers()) await askToStop({ nextBookId: bookId, reopening });
  return useTimer.getState().timer?.bookId === bookId;
}

export async function keepTiming({ wasRunning }: Stopping): Promise<void> {
  useStopping.setState({ visible: false });
  if (wasRunning) await resumeTimer();
}

export async function leaveTimer({ nextBookId, reopening }: Stopping): Promise<void> {
  await dropTimer();
  useStopping.setState({ visible: false });
  if (nextBookId) await timeBook(nextBookId, reopening);
}

/** The session is stored before the timer goes, under the timer's own id: never lost or doubled. */
export async function saveTimer(stopping: Stopping, end: TimerEnd): Promise<void> {
  const { timer, seconds } = stopping;
  const today = currentToday();
  const isMet = (): boolean => goalProgress(currentLibrary(), today).met;
  const wasMet = isMet();
  const { endsAt } = currentEntitlement();
  const isLocked = currentLocks()(timer.bookId);
  const moment = { now: Date.now(), zone: today.zone, lockedSince: isLocked ? endsAt : null };
  const revisions: Revision[] = [];
  if (!(await save((library) => endTimer(library, timer, end, moment), revisions))) return;

  await leaveTimer(stopping);
  if (!isTimerSaved(currentLibrary(), timer)) return void showToast(i18n.t('timer:end.tooShort'));
  const time = formatTimeSpent(end.minutes === null ? seconds : end.minutes * 60);
  haptics.success();
  const message = i18n.t(!wasMet && isMet() ? 'timer:end.savedAndMet' : 'timer:end.saved', {
    time,
  });
  // A locked book takes the timer that was running, but no edit that would undo it.
  if (isLocked) return showToast(message, { tone: 'success' });
  offerUndo(message, revisions);
  offerToFinish(timer.bookId);
}

/** Starts a book's timer, unless it is running already, and shows it. */
export function useOpenTimer(): (bookId: string) => Promise<void> {
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const explainLock = useExplainLock();
  async function start(bookId: string, reopening?: Reopening): Promise<void> {
    if (await timeBook(bookId, reopening)) navigation.navigate('Timer');
  }
  return async (bookId) => {
    if (useTimer.getState().timer?.bookId === bookId) return navigation.navigate('Timer');
    if (isLocked(bookId)) return explainLock(bookId);
    const book = currentLibrary().row('book', bookId);
    const isAsking =
      book &&
      askAboutStatus(book, 'reading', (reopens, page) =>
        start(bookId, { reopens, currentPage: reopens === 'correction' ? page : 0 }),
      );
    if (!isAsking) await start(bookId);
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

/** Pauses a running timer, or resumes a paused one. */
export function usePauseAction(timer: ReadingTimer | null): Required<Action> {
  const { t } = useTranslation('timer');
  return timer?.runningSince
    ? { icon: Pause, label: t('pause'), onPress: () => pauseTimer() }
    : { icon: Play, label: t('resume'), onPress: () => resumeTimer() };
}
