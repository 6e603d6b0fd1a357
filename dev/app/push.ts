import type { PushService } from '@rafta/mobile/device/push';

export const push: PushService = {};
