import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { dailyInstants } from '@rafta/logic/dates';
import { Linking, Platform } from 'react-native';
import { deviceTimeZone } from './locale';
import type { LocalNotification } from './localNotification';
import { notifeeContent } from './notifeeContent';

/** notifee throws on an instant that has passed by the time it looks. */
const LEAD_MS = 2000;

/** Null where the app cannot open the system's settings, as in a browser. */
export const openNotificationSettings: (() => Promise<void>) | null = () =>
  Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();

export const notifiesWhileClosed: boolean = true;

/** Never prompts. Android also says no before it has first been asked. */
export async function notificationsAllowed(channelId?: string): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
  return !channelId || !(await notifee.isChannelBlocked(channelId));
}

/** Prompts if the system still lets it, and tells whether notifications are now allowed. */
export async function askToNotify(channelId?: string): Promise<boolean> {
  await notifee.requestPermission();
  return notificationsAllowed(channelId);
}

async function schedule(notice: LocalNotification, at: number, repeats: boolean): Promise<void> {
  await notifee.createChannel({ ...notice.channel, sound: 'default' });
  await notifee.createTriggerNotification(
    { ...notifeeContent(notice), ios: { sound: 'default' } },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(at, Date.now() + LEAD_MS),
      ...(repeats && { repeatFrequency: RepeatFrequency.DAILY }),
      // An exact alarm needs a permission that Android 14 denies, and then fails silently.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Shows it once, at an instant in epoch milliseconds. One that has passed shows nothing. */
export async function scheduleNotification(notice: LocalNotification, at: number): Promise<void> {
  if (at > Date.now()) await schedule(notice, at, false);
}

export const cancelNotification = (id: string): Promise<void> => notifee.cancelNotification(id);

// iOS repeats by the wall clock. Android adds 24 hours, which a clock change puts wrong, so there
// each day of the next two weeks has its own alarm and only the last repeats.
const dailyIds = (id: string): string[] =>
  Array.from({ length: Platform.OS === 'android' ? 14 : 1 }, (_, day) => `${id}-${day}`);

/** Shows it each day at "HH:mm". Call again on each return to the app, to follow travel. */
export async function scheduleDaily(notice: LocalNotification, time: string): Promise<void> {
  const ids = dailyIds(notice.id);
  const instants = dailyInstants(time, Date.now(), deviceTimeZone(), ids.length);
  for (const [day, id] of ids.entries()) {
    await schedule({ ...notice, id }, instants[day] ?? 0, day === ids.length - 1);
  }
}

export async function cancelDaily(id: string): Promise<void> {
  await Promise.all(dailyIds(id).map(cancelNotification));
}
