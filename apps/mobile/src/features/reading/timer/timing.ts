import {
  endTimer,
  goalProgress,
  paused,
  timesOf,
  type ReadingTimer,
  type TimerEnd,
} from '@rafta/logic/reading';
import { create } from 'zustand';
import { haptics } from '@/device/haptics';
import { i18n } from '@/i18n';
import { formatTimeSpent } from '@/i18n/format';
import { currentEntitlement, currentLocks } from '@/state/plan';
import { currentLibrary } from '@/state/records';
import { save } from '@/state/save';
import { amendTimer, dropTimer, resumeTimer, startTimer, useTimer } from '@/state/timer';
import { showToast } from '@/state/toasts';
import { currentToday } from '@/state/today';
import { saveStatus } from '@/entities/book/saveStatus';
import { offerToFinish } from '@/entities/book/finishing';

interface StopRequest {
  suggestedPage?: number;
  /** The book whose timer starts once this one is out of the way. */
  nextBookId?: string;
}

export interface Stopping extends StopRequest {
  timer: ReadingTimer;
  seconds: number;
  wasRunning: boolean;
}

/** The question that ends a timer. `asked` counts the times, so that each starts with a fresh form. */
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
  const { seconds } = timesOf(timer, now);
  useStopping.setState({
    stopping: { ...request, timer, seconds, wasRunning },
    visible: true,
    asked: asked + 1,
  });
}

/** Tells whether the timer is now this book's. Another book's has to be stopped first. */
export async function timeBook(bookId: string): Promise<boolean> {
  const isOthers = (): boolean => (useTimer.getState().timer?.bookId ?? bookId) !== bookId;
  const status = currentLibrary().row('book', bookId)?.status;
  // Leafing through a finished book is not reading it again.
  if (!isOthers() && (status === 'want' || status === 'paused')) {
    if (!(await saveStatus(bookId, 'reading'))) return false;
  }
  const book = currentLibrary().row('book', bookId);
  if (!book) return false;
  await startTimer(book);
  if (isOthers()) await askToStop({ nextBookId: bookId });
  return useTimer.getState().timer?.bookId === bookId;
}

export async function keepTiming({ wasRunning }: Stopping): Promise<void> {
  useStopping.setState({ visible: false });
  if (wasRunning) await resumeTimer();
}

export async function leaveTimer({ nextBookId }: Stopping): Promise<void> {
  await dropTimer();
  useStopping.setState({ visible: false });
  if (nextBookId) await timeBook(nextBookId);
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
  if (!(await save((library) => endTimer(library, timer, end, moment)))) return;

  await leaveTimer(stopping);
  const time = formatTimeSpent(end.minutes === null ? seconds : end.minutes * 60);
  haptics.success();
  showToast(i18n.t(!wasMet && isMet() ? 'timer:end.savedAndMet' : 'timer:end.saved', { time }), {
    tone: 'success',
  });
  if (!isLocked) offerToFinish(timer.bookId);
}
