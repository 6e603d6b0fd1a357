import { newId } from '@rafta/logic/ids';
import { utcOffsetAt } from '@rafta/logic/dates';
import { paused, resumed, withPresses, type ReadingTimer } from '@rafta/logic/reading';
import type { Book } from '@rafta/types';
import { limitAsync } from 'es-toolkit';
import { create } from 'zustand';
import { deviceTimeZone } from '@/device/locale';
import { readTimerPresses, removeTimerPresses } from '@/device/timerPresses';
import { useSession, type Session } from './session';
import { showError } from './showError';
import { accountStorage } from './storage';

const KEY = 'timer';

interface TimerState {
  timer: ReadingTimer | null;
  /** Until then, a null `timer` does not mean that none is running. */
  loaded: boolean;
}

/** The signed-in account's timer. It changes on start, pause, resume and stop, never on a tick. */
export const useTimer = create<TimerState>(() => ({ timer: null, loaded: false }));

/** Whose timer this is: null while signed out, and undefined until that is known. */
let owner: string | null | undefined;

const storedTimer = (userId: string): Promise<ReadingTimer | null> =>
  accountStorage(userId).read(KEY);

type Step = (userId: string) => Promise<ReadingTimer | null>;

const runStep = limitAsync(async (step: Step, userId: typeof owner): Promise<void> => {
  if (!userId || userId !== owner) return;
  const timer = await step(userId);
  if (userId === owner) useTimer.setState({ timer, loaded: true });
}, 1);

const enqueue = (step: Step): Promise<void> =>
  runStep(step, owner).catch(() => showError({ code: 'save_failed' }));

/** Nothing shows before it is stored, so what the reader sees is what a restart finds. */
function change(next: (timer: ReadingTimer | null) => ReadingTimer | null): Promise<void> {
  return enqueue(async (userId) => {
    // What was pressed on the iOS lock screen while the app slept comes first.
    const presses = await readTimerPresses();
    const timer = next(withPresses(await storedTimer(userId), presses));
    await accountStorage(userId).write(KEY, timer);
    await removeTimerPresses(presses);
    return timer;
  });
}

/** Leaves a timer that is already there as it is. */
export const startTimer = (
  book: Pick<Book, 'id' | 'title' | 'currentPage'> & Pick<ReadingTimer, 'reopens'>,
  now = Date.now(),
): Promise<void> =>
  change(
    (timer) =>
      timer ?? {
        sessionId: newId(),
        bookId: book.id,
        title: book.title,
        fromPage: book.currentPage,
        reopens: book.reopens,
        startedAt: now,
        utcOffset: utcOffsetAt(now, deviceTimeZone()),
        stretches: [],
        runningSince: now,
      },
  );

export const amendTimer = (amend: (timer: ReadingTimer) => ReadingTimer): Promise<void> =>
  change((timer) => timer && amend(timer));

export const pauseTimer = (at = Date.now()): Promise<void> =>
  amendTimer((timer) => paused(timer, at));

export const resumeTimer = (at = Date.now()): Promise<void> =>
  amendTimer((timer) => resumed(timer, at));

export const dropTimer = (): Promise<void> => change(() => null);

/** For code that runs before any screen, as a notification's button does. */
export function timerLoaded(): Promise<void> {
  return new Promise((resolve) => {
    if (useTimer.getState().loaded) return resolve();
    const stop = useTimer.subscribe(({ loaded }) => {
      if (!loaded) return;
      stop();
      resolve();
    });
  });
}

function followAccount({ phase, user }: Session, before?: Session): void {
  const userId = user?.id ?? (phase === 'signedOut' ? null : undefined);
  // It is read again once the store opens, since another browser tab may have held it until then.
  if (userId === owner && phase === before?.phase) return;
  if (userId !== owner) useTimer.setState({ timer: null, loaded: userId === null });
  owner = userId;
  void enqueue(storedTimer);
}

followAccount(useSession.getState());
useSession.subscribe(followAccount);
