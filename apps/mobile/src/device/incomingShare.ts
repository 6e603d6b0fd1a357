/** Something sent to Rafta through the system's share menu, kept until it has been saved. */
export interface Share {
  id: string;
  text: string;
  url?: string;
  title?: string;
  /** The page's product markup, where Safari passed it on. */
  html?: string;
  /** Epoch milliseconds. */
  receivedAt: number;
}
