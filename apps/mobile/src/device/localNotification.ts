/** A notification that the device shows by itself, with no server. */
export interface LocalNotification {
  /** Scheduling the same id again replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  /** What a tap opens, such as `rafta://reading`. */
  link: string;
  /** Android lists it by `name` in the system's settings, where it can be turned off alone. */
  channel: { id: string; name: string };
}

/** The timer as the lock screen shows it. */
export interface TimerNotification extends Omit<LocalNotification, 'id'> {
  /** The instant that the system's clock counts up from, or null while paused. */
  countsFrom: number | null;
  /** A button with a link opens the app there; any other acts in the background. */
  buttons: { id: string; title: string; link?: string }[];
}

/** What follows `rafta:/` or the site's address. */
export const pathOfLink = (link: string): string =>
  link.replace(/^(rafta:\/|https?:\/\/[^/]+)/, '');
