import notifee, {
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { TimerNotification } from './localNotification';
import { notifeeContent } from './notifeeContent';

// iOS has no ongoing notification; there the Live Activity shows the timer.

const ID = 'timer';

export async function askToShowTimer(): Promise<void> {
  if (Platform.OS === 'android') await notifee.requestPermission();
}

/** The system ticks the clock, so no service has to keep the app alive. Null takes it down. */
export async function showTimerNotification(notice: TimerNotification | null): Promise<void> {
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
  const { android, data, ...content } = notifeeContent({ ...notice, id: ID });
  const links = buttons.flatMap(({ id, link }) => (link ? [[id, link] as const] : []));
  await notifee.displayNotification({
    ...content,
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

interface NotificationPress {
  /** A button's id, or `default` for the notification itself. */
  id: string;
  link?: string;
}

function pressOf({ notification, pressAction }: EventDetail): NotificationPress {
  const id = pressAction?.id ?? 'default';
  const link = notification?.data?.[id];
  return { id, link: typeof link === 'string' ? link : undefined };
}

/** Fires in the foreground, in the background and on a cold start. notifee allows one listener. */
export function onNotificationPress(listener: (press: NotificationPress) => Promise<void>): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS)
      await listener(pressOf(detail));
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
  if (Platform.OS !== 'android') return;
  void notifee
    .getInitialNotification()
    .then((opener) => (opener ? listener(pressOf(opener)) : undefined));
}
