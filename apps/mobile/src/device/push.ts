export type PushService = Record<never, never>;
