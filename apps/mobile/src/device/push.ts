export interface PushMessage {
  text: string;
  /** Such as `rafta://loans`. */
  link: string;
  /** The reader tapped its notification, rather than it arriving while the app was open. */
  opened: boolean;
}

/** Supplied by whoever publishes the app, together with the server's `pushSender`. */
export interface PushService {
  /** This device's token, or null where the reader allows no notifications. */
  register(): Promise<string | null>;
  /** Returns an unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
