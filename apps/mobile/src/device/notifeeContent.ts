import type { Notification } from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';
import type { LocalNotification } from './localNotification';

// Android reads a notification's words as HTML.
const asText = (text: string): string => (Platform.OS === 'android' ? escape(text) : text);

export function notifeeContent({
  id,
  title,
  body,
  link,
  channel,
}: LocalNotification): Notification {
  return {
    id,
    title: asText(title),
    body: asText(body),
    // Each link is kept under the id of the press that opens it.
    data: { default: link },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}
