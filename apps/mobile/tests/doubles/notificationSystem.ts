const INEXACT_ALARMS = [0, 1];

/** The system beneath notifee's own JavaScript, whose validators therefore run. It outlives the app. */
export function notificationSystem() {
  const system = {
    shown: new Map(),
    alarms: new Map(),
    channels: new Map(),
    status: 0,
    answer: 1,
    opener: null,
  };
  const cancel = async (ids) => {
    for (const id of [ids].flat()) {
      system.shown.delete(id);
      system.alarms.delete(id);
    }
  };
  const settings = async () => ({ authorizationStatus: system.status, ios: {}, android: {} });
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission() {
      system.status = system.answer;
      return settings();
    },
    createChannel: async (channel) =>
      system.channels.set(channel.id, { ...channel, ...system.channels.get(channel.id) }),
    isChannelBlocked: async (id) => Boolean(system.channels.get(id)?.blocked),
    async displayNotification(notification) {
      const showable = system.status === 1 && system.channels.has(notification.android.channelId);
      if (showable) system.shown.set(notification.id, notification);
    },
    async createTriggerNotification(notification, trigger) {
      // Android 14 drops an exact alarm without a word.
      if (INEXACT_ALARMS.includes(trigger.alarmManager.type))
        system.alarms.set(notification.id, { notification, trigger });
    },
    cancelNotification: cancel,
    cancelAllNotificationsWithIds: cancel,
    async getInitialNotification() {
      const { opener } = system;
      system.opener = null;
      return opener;
    },
  };
  return Object.assign(system, { native });
}
