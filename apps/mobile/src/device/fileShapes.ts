/** A document that the reader chose. Its `uri` is good only for now: keep or read it at once. */
export interface PickedFile {
  name: string;
  /** In bytes, or 0 where its provider does not say. */
  size: number;
  uri: string;
  read: () => Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  /** Its media type. */
  type: string;
  bytes: Uint8Array;
}
