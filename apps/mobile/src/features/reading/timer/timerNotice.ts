import { timedMs, type ReadingTimer } from '@rafta/logic/reading';
import { limitAsync } from 'es-toolkit';
import { onForeground } from '@/device/foreground';
import type { TimerNotification } from '@/device/localNotification';
import {
  askToShowTimer,
  onNotificationPress,
  showTimerNotification,
} from '@/device/timerNotification';
import { i18n } from '@/i18n';
import { formatStopwatch } from '@/i18n/format';
import { useOpenedLink } from '@/state/openedLink';
import { pauseTimer, resumeTimer, timerLoaded, useTimer } from '@/state/timer';

function noticeOf(timer: ReadingTimer): TimerNotification {
  const t = i18n.getFixedT(null, 'timer');
  const now = Date.now();
  const elapsed = timedMs(timer, now);
  const running = timer.runningSince !== null;
  const toggle = running ? 'pause' : 'resume';
  return {
    title: timer.title,
    body: running ? t('running') : t('pausedAt', { time: formatStopwatch(elapsed) }),
    countsFrom: running ? now - elapsed : null,
    link: 'rafta://timer',
    channel: { id: 'timer-1', name: t('title') },
    buttons: [
      { id: toggle, title: t(toggle) },
      { id: 'stop', title: t('stop'), link: 'rafta://timer?stop=1' },
    ],
  };
}

/** One at a time, so that the last state is what stays. */
const showSerially = limitAsync(async (): Promise<void> => {
  const { timer, loaded } = useTimer.getState();
  if (loaded) await showTimerNotification(timer && noticeOf(timer));
}, 1);

/** Never fails: the timer counts without its notice too. */
const post = (): Promise<void> => showSerially().catch(() => undefined);

/** Call before any screen is drawn: a button on the lock screen may start the app without one. */
export function connectNotifications(): void {
  useTimer.subscribe(({ timer }, before) => {
    void post();
    if (timer && before.loaded && !before.timer) void askToShowTimer().then(post, post);
  });
  // From Android 14 on it can be swiped away.
  onForeground(() => void post());
  onNotificationPress(async ({ id, link }) => {
    if (link) return useOpenedLink.setState({ link });
    await timerLoaded();
    if (id === 'pause') await pauseTimer();
    if (id === 'resume') await resumeTimer();
    await post();
  });
}
