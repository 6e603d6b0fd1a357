import { useEffect, useState } from 'react';
import { onForeground } from './foreground';
import { askToNotify, notificationsAllowed } from './notifications';

type SetSwitch = (change: { on: boolean }) => void;

interface NotificationSwitch {
  toggle: { checked: boolean; onChange: (checked: boolean) => Promise<void> };
  denied: boolean;
}

/** The switch of a setting that needs a channel's notifications, and turns on once it has them. */
export function useNotificationSwitch(
  channelId: string,
  on: boolean,
  set: SetSwitch,
): NotificationSwitch {
  const [denied, setDenied] = useState(false);
  const wanted = on || denied;

  // The reader may come back from the system's settings having allowed or refused notifications.
  useEffect(() => {
    if (!wanted) return;
    async function look(): Promise<void> {
      const allowed = await notificationsAllowed(channelId);
      setDenied(!allowed);
      if (allowed && !on) set({ on: true });
    }
    if (on) void look();
    return onForeground(look);
  }, [channelId, set, wanted, on]);

  async function onChange(checked: boolean): Promise<void> {
    const allowed = checked && (await askToNotify(channelId));
    setDenied(checked && !allowed);
    set({ on: allowed });
  }

  return { toggle: { checked: on, onChange }, denied };
}
