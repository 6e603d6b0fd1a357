export interface Push {
  /** As the app's `PushService.register()` gave it. */
  token: string;
  text: string;
  /** What a tap opens, such as `rafta://loans`. */
  link: string;
}

export interface PushSender {
  /** `gone` says that the token will never work again, so the server forgets it. */
  send(push: Push): Promise<'sent' | 'gone'>;
}

export interface PeopleServices {
  pushSender?: PushSender;
}
