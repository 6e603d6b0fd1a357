import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import { Platform } from 'react-native';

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

/** Hears presses with the app in front, behind or not yet started. notifee allows one such listener. */
export function onNotificationPress(listener: (press: NotificationPress) => Promise<void>): void {
  async function hear({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS)
      await listener(pressOf(detail));
  }
  notifee.onBackgroundEvent(hear);
  notifee.onForegroundEvent((event) => void hear(event));
  if (Platform.OS !== 'android') return;
  void notifee
    .getInitialNotification()
    .then((opener) => (opener ? listener(pressOf(opener)) : undefined));
}
