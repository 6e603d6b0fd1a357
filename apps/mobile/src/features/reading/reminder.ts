import { limitAsync } from 'es-toolkit';
import { cancelDaily, scheduleDaily } from '@/device/notifications';
import { onForeground } from '@/device/foreground';
import { i18n } from '@/i18n';
import { deviceStore } from '@/state/deviceStore';
import { useSession } from '@/state/session';
import { showToast } from '@/state/toasts';

/** Names both the notification and its Android channel. */
export const REMINDER_ID = 'reminder';

export const useReminder = deviceStore('reminder', { on: false, time: '21:00' });

async function schedule(): Promise<void> {
  await useReminder.loaded;
  const { on, time } = useReminder.getState();
  if (!on || useSession.getState().phase === 'signedOut') return cancelDaily(REMINDER_ID);
  const t = i18n.getFixedT(null, 'reading', 'reminder');
  const notice = {
    id: REMINDER_ID,
    title: t('noticeTitle'),
    body: t('noticeBody'),
    link: 'rafta://reading',
    channel: { id: REMINDER_ID, name: t('title') },
  };
  await scheduleDaily(notice, time);
}

const scheduleSerially = limitAsync(schedule, 1);

function reschedule(): void {
  scheduleSerially().catch(() => showToast(i18n.t('reading:reminder.failed'), { tone: 'danger' }));
}

/** Keeps the system's schedule in step with the setting, the language and the time zone. */
export function watchReminder(): () => void {
  reschedule();
  i18n.on('languageChanged', reschedule);
  const stops = [useReminder.subscribe(reschedule), onForeground(reschedule)];
  return () => {
    i18n.off('languageChanged', reschedule);
    for (const stop of stops) stop();
    // Android also unmounts the app when it is closed, and then the reminder must stay.
    if (useSession.getState().phase === 'signedOut') reschedule();
  };
}
