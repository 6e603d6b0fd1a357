import notifee, { AndroidImportance, AndroidVisibility } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { TimerNotice } from './localNotice';
import { notifeeContent } from './notifeeContent';

// iOS has no ongoing notification; there the Live Activity shows the timer.

const ID = 'timer';

export async function askToShowTimer(): Promise<void> {
  if (Platform.OS === 'android') await notifee.requestPermission();
}

/** The system ticks the clock, so no service has to keep the app alive. Null takes it down. */
export async function showTimerNotice(notice: TimerNotice | null): Promise<void> {
  if (Platform.OS !== 'android') return;
  if (!notice) return notifee.cancelNotification(ID);

  const { channel, buttons, countsFrom } = notice;
  const visibility = AndroidVisibility.PUBLIC;
  // Anything less important may be left off the lock screen.
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
    visibility,
  });
  const { android, data, ...words } = notifeeContent({ ...notice, id: ID });
  const links = buttons.flatMap(({ id, link }) => (link ? [[id, link] as const] : []));
  await notifee.displayNotification({
    ...words,
    data: { ...data, ...Object.fromEntries(links) },
    android: {
      ...android,
      visibility,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      ...(countsFrom !== null && { showChronometer: true, timestamp: countsFrom }),
      actions: buttons.map(({ id, title, link }) => ({
        title,
        pressAction: { id, ...(link && { launchActivity: 'default' }) },
      })),
    },
  });
}
