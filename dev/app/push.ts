import { newId } from '@rafta/logic/ids';
import type { PushMessage, PushService } from '@rafta/mobile/device/push';

const listeners = new Set<(message: PushMessage) => void>();
let token: string | undefined;

/** Delivers a message from the console or a test: `raftaPush({ text, link, opened: true })`. */
Object.assign(globalThis, {
  raftaPush: (message: PushMessage) => listeners.forEach((listener) => listener(message)),
});

export const push: PushService = {
  register: () => Promise.resolve((token ??= newId())),
  onMessage(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
